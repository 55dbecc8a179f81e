import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField, Notice } from '../../components';
import { MAX_NAME_LENGTH } from '../editor/NameField';
import { GuestCountField } from './GuestCountField';
import { findTakenName, isWholeNumber, listSeriesNames, MAX_UNIT_COUNT } from './unitPlan';

const MAX_DIGIT_COUNT = 4;
const MAX_PREFIX_LENGTH = MAX_NAME_LENGTH - MAX_DIGIT_COUNT - 1;
const NUMBER_FIELD_PROPS = { inputMode: 'numeric', maxLength: MAX_DIGIT_COUNT, className: 'flex-1' };

/** Describes a run of numbered units, such as Room 1 to Room 14. */
export function UnitSeriesFields({ form, takenNames }) {
  const { t } = useTranslation('properties');
  const names = listSeriesNames(useWatch({ control: form.control, name: 'series' }));
  const validateNumber = (text) => isWholeNumber(text) || t('series.errors.notNumber');

  function validateRange(lastNumber, { series }) {
    if (Number(lastNumber) < Number(series.firstNumber)) {
      return t('series.errors.belowFirst', { number: series.firstNumber });
    }
    const seriesNames = listSeriesNames(series);
    if (seriesNames.length + takenNames.length > MAX_UNIT_COUNT) {
      return t('series.errors.tooMany', { limit: MAX_UNIT_COUNT });
    }
    const takenName = findTakenName(seriesNames, takenNames);
    return takenName ? t('series.errors.taken', { name: takenName }) : true;
  }

  return (
    <>
      <View className="flex-row gap-3">
        <FormTextField
          form={form}
          name="series.firstNumber"
          nextField="series.lastNumber"
          rules={{ validate: validateNumber, deps: 'series.lastNumber' }}
          label={t('series.firstNumber')}
          {...NUMBER_FIELD_PROPS}
        />
        <FormTextField
          form={form}
          name="series.lastNumber"
          rules={{ validate: { validateNumber, validateRange } }}
          label={t('series.lastNumber')}
          {...NUMBER_FIELD_PROPS}
        />
      </View>
      <View className="flex-row gap-3">
        <FormTextField
          form={form}
          name="series.prefix"
          rules={{ deps: 'series.lastNumber' }}
          label={t('series.prefix')}
          maxLength={MAX_PREFIX_LENGTH}
          autoCapitalize="words"
          className="flex-1"
        />
        <GuestCountField form={form} name="series.guestCount" className="flex-1" />
      </View>
      {names.length > 0 ? (
        <Notice
          tone="neutral"
          icon="bed-outline"
          message={t('series.preview', { count: names.length, first: names[0], last: names.at(-1) })}
        />
      ) : null}
    </>
  );
}
