import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';
import { MAX_NAME_LENGTH, NameField } from '../editor/NameField';

export function PropertyFields({ form }) {
  const { t } = useTranslation('properties');
  return (
    <>
      <NameField
        form={form}
        nextField="locality"
        label={t('property.name')}
        placeholder={t('property.namePlaceholder')}
      />
      <FormTextField
        form={form}
        name="locality"
        label={t('property.locality')}
        placeholder={t('property.localityPlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
    </>
  );
}
