import { useTranslation } from 'react-i18next';

import { FormPhoneField, FormTextField } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { MAX_NAME_LENGTH } from '../editor/NameField';
import { readPhone, toGuestFormValues } from './bookingValues';
import { GuestSuggestions } from './GuestSuggestions';

export function GuestFields({ form, baseline }) {
  const { t } = useTranslation('bookingEditor');
  const suggestions = useDisclosure();
  const isPhoneOptional = baseline?.guest_phone === null;
  const phoneLabel = t('fields.guest_phone');

  function applySuggestion(guest) {
    suggestions.close();
    for (const [name, value] of Object.entries(toGuestFormValues(guest))) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.clearErrors(['guest_name', 'guest_phone', 'guest_email']);
  }

  function validatePhone(text, formValues) {
    if (!text) return isPhoneOptional || t('required.guest_phone');
    return readPhone(formValues, baseline?.guest_phone) !== null || t('common:phoneField.invalid');
  }

  return (
    <>
      <FormTextField
        form={form}
        name="guest_name"
        label={t('fields.guest_name')}
        rules={{
          validate: (text) => text.trim() !== '' || t('required.guest_name'),
          onChange: suggestions.open,
        }}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        nextField="guest_phone"
      />
      {suggestions.isOpen && !baseline ? <GuestSuggestions form={form} onSelect={applySuggestion} /> : null}
      <FormPhoneField
        form={form}
        name="guest_phone"
        regionName="phone_region"
        label={isPhoneOptional ? t('optional', { label: phoneLabel }) : phoneLabel}
        rules={{ validate: { format: validatePhone } }}
        onFocus={suggestions.close}
        nextField="room_revenue"
      />
    </>
  );
}
