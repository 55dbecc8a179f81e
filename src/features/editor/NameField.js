import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';

export const MAX_NAME_LENGTH = 100;

/** A required name within the server's length limit. `validate` is a further rule for a non-blank name. */
export function NameField({ name = 'name', validate, ...fieldProps }) {
  const { t } = useTranslation('errors');
  const validateName = (text, values) =>
    text.trim() === '' ? t('fieldCodes.missing') : validate?.(text, values);
  return (
    <FormTextField
      name={name}
      rules={{ validate: validateName }}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
