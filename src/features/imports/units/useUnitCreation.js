import { useState } from 'react';

import { useAddPropertyMutation, useCreateUnitsMutation } from '../../properties/propertiesApi';

/** `saveGroups` creates the records of a plan, one request per property, and resolves with its success. */
export function useUnitCreation() {
  const [saveProperty] = useAddPropertyMutation();
  const [saveUnits] = useCreateUnitsMutation();
  const [{ isSaving, error }, setStatus] = useState({ isSaving: false });

  async function saveGroups(groups) {
    setStatus({ isSaving: true });
    for (const { id, name, isNew, units } of groups) {
      const response = await (isNew
        ? saveProperty({ id, name, units })
        : saveUnits({ property_id: id, units }));
      if (response.error) {
        setStatus({ isSaving: false, error: response.error });
        return false;
      }
    }
    setStatus({ isSaving: false });
    return true;
  }

  return { saveGroups, isSaving, error };
}
