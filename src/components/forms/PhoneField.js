import { getCountries, getCountryCallingCode } from 'libphonenumber-js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { formatPhone, parsePhone, splitPhone } from '../../utils/phone';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { OptionSheet } from '../sheets/OptionSheet';
import { TextField } from './TextField';

function formatRegion(region) {
  return `${region} +${getCountryCallingCode(region)}`;
}

export function listRegionOptions(t) {
  return getCountries()
    .map((region) => ({ value: region, label: t(`countries:${region}`), description: formatRegion(region) }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

function RegionPicker({ region, onChange }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const options = useMemo(() => (sheet.isOpen ? listRegionOptions(t) : []), [sheet.isOpen, t]);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('phoneField.country')}, ${formatRegion(region)}`}
        onPress={sheet.open}
        className="min-h-11 flex-row items-center gap-1 active:opacity-60"
      >
        <AppText variant="rowTitle">{formatRegion(region)}</AppText>
        <Icon name="chevron-down" size={15} tone="mutedText" />
      </Pressable>
      <OptionSheet
        searchable
        visible={sheet.isOpen}
        title={t('phoneField.country')}
        options={options}
        value={region}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}

/** `value` is the text as typed. `region` applies unless the text has its own calling code. */
export function PhoneField({ region, onChangeRegion, value, hint, ...fieldProps }) {
  const { t } = useTranslation();
  const e164 = parsePhone(value, region);
  const resolvedRegion = e164 ? splitPhone(e164).region : region;
  const reading =
    e164 && t('phoneField.readAs', { country: t(`countries:${resolvedRegion}`), number: formatPhone(e164) });

  return (
    <TextField
      inputMode="tel"
      autoComplete="off"
      maxLength={32}
      prefix={<RegionPicker region={resolvedRegion} onChange={onChangeRegion} />}
      value={value}
      hint={reading ?? hint}
      {...fieldProps}
    />
  );
}
