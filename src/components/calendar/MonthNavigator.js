import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMonth } from '../../utils/dateFormats';
import { addMonths, getMonth, getYear, MAX_DATE, MIN_DATE } from '../../utils/dates';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** A title between two arrows. An arrow without a handler is disabled. */
function PeriodNavigator({ title, previousLabel, nextLabel, onPrevious, onNext, className = '' }) {
  return (
    <View className={`flex-row items-center ${className}`}>
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        disabled={!onPrevious}
        onPress={onPrevious}
        className="-ml-1"
      />
      <AppText role="heading" aria-live="polite" variant="cardTitle" align="center" className="flex-1">
        {title}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        disabled={!onNext}
        onPress={onNext}
        className="-mr-1"
      />
    </View>
  );
}

export function MonthNavigator({ month, onChange, minDate = MIN_DATE, maxDate = MAX_DATE, className }) {
  const { t } = useTranslation();
  return (
    <PeriodNavigator
      title={formatMonth(month)}
      previousLabel={t('datePicker.previousMonth')}
      nextLabel={t('datePicker.nextMonth')}
      onPrevious={month > getMonth(minDate) ? () => onChange(addMonths(month, -1)) : undefined}
      onNext={month < getMonth(maxDate) ? () => onChange(addMonths(month, 1)) : undefined}
      className={className}
    />
  );
}

export function YearNavigator({ year, onChange, className }) {
  const { t } = useTranslation();
  return (
    <PeriodNavigator
      title={String(year)}
      previousLabel={t('datePicker.previousYear')}
      nextLabel={t('datePicker.nextYear')}
      onPrevious={year > getYear(MIN_DATE) ? () => onChange(year - 1) : undefined}
      onNext={year < getYear(MAX_DATE) ? () => onChange(year + 1) : undefined}
      className={className}
    />
  );
}
