import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { toApiError } from '../../api/apiError';
import { useEditor } from '../editor/useEditor';
import { openCreatedOrganisation } from '../session/sessionThunks';
import { useCreateOrganisationMutation } from './organisationsApi';

function createDefaultValues() {
  const [{ currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return { id: randomUUID(), name: '', currency: currencyCode ?? '', timezone: timeZone ?? '' };
}

/** An editor that starts from the device's currency and time zone, and opens the organisation it creates. */
export function useNewOrganisationEditor() {
  const dispatch = useDispatch();
  const [createOrganisation] = useCreateOrganisationMutation();
  const [defaultValues] = useState(createDefaultValues);

  async function saveOrganisation(values) {
    await createOrganisation(values).unwrap();
    await dispatch(openCreatedOrganisation(values.id)).catch((error) => Promise.reject(toApiError(error)));
  }

  return useEditor({ defaultValues, onSave: saveOrganisation });
}
