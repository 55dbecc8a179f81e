import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDraft } from './useDraft';

/** Keeps a react-hook-form form's values over session expiry. `name` tells apart the forms of one screen. */
export function useFormDraft({ getValues, reset }, name = 'form') {
  const values = useDraft(`${useRoute().key}/${name}`, getValues);

  useEffect(() => {
    if (values) reset(values, { keepDefaultValues: true });
  }, [values, reset]);
}
