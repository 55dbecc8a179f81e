import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateSheet, PickerField } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatDate } from '../../utils/dateFormats';
import { useToday } from '../session/sessionHooks';

export function ServiceDateField({ form }) {
  const { t } = useTranslation('properties');
  const { field, fieldState } = useController({ control: form.control, name: 'in_service_from' });
  const today = useToday();
  const sheet = useDisclosure();

  return (
    <>
      <PickerField
        label={t('unit.inServiceFrom')}
        icon="calendar-outline"
        text={formatDate(field.value, 'full')}
        hint={t('unit.inServiceFromHint')}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <DateSheet
        visible={sheet.isOpen}
        title={t('unit.inServiceFrom')}
        value={field.value}
        today={today}
        onSelect={field.onChange}
        onClose={sheet.close}
      />
    </>
  );
}
