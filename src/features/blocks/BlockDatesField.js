import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateRangeSheet, PickerField } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatDateRange } from '../../utils/dateFormats';
import { useToday } from '../session/sessionHooks';

const MAX_NIGHT_COUNT = 366;

export function BlockDatesField({ form }) {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const sheet = useDisclosure();
  const {
    field: { value: range, onChange },
  } = useController({ control: form.control, name: 'range' });

  return (
    <>
      <PickerField
        label={t('block.dates')}
        icon="calendar-outline"
        text={formatDateRange(range.startDate, range.endDate, today)}
        onPress={sheet.open}
      />
      <DateRangeSheet
        visible={sheet.isOpen}
        title={t('block.datesTitle')}
        startDate={range.startDate}
        endDate={range.endDate}
        today={today}
        maxNightCount={MAX_NIGHT_COUNT}
        onConfirm={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
