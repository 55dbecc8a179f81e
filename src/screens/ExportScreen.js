import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  FieldFrame,
  FormScreen,
  SegmentedControl,
  SelectField,
  YearNavigator,
} from '../components';
import { OfflineBanner } from '../features/connectivity/OfflineBanner';
import { CheckInDatesField } from '../features/exports/CheckInDatesField';
import { createBookingsExport, createRevenueExport } from '../features/exports/csvExports';
import { ALL_DATES } from '../features/exports/datePresets';
import { useCsvShare } from '../features/exports/useCsvShare';
import { ScopeGate } from '../features/scope/ScopeGate';
import { ALL_PROPERTIES } from '../features/scope/scopeRules';
import { useScope } from '../features/scope/useScope';
import { useIsOwner, useToday } from '../features/session/sessionHooks';
import { getYear } from '../utils/dates';

const EXPORT_KINDS = ['bookings', 'revenue'];

/** The scope to export, which starts as the app's scope and does not change it. */
function useExportScope(kind) {
  const { t } = useTranslation('scope');
  const { scope: appScope, scopes, properties } = useScope();
  const isOwner = useIsOwner();
  const [chosenScope, setChosenScope] = useState(appScope);
  const canExportAll = scopes.includes(ALL_PROPERTIES) && (isOwner || kind === 'bookings');
  const options = [
    ...(canExportAll ? [{ value: ALL_PROPERTIES, label: t('allProperties') }] : []),
    ...properties.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const selectedOption = options.find(({ value }) => value === chosenScope) ?? options[0];
  return { options, value: selectedOption?.value, onChange: setChosenScope };
}

export function ExportScreen({ navigation }) {
  const { t } = useTranslation('exports');
  const today = useToday();
  const [kind, setKind] = useState('bookings');
  const [dates, setDates] = useState(ALL_DATES);
  const [year, setYear] = useState(getYear(today));
  const scopeField = useExportScope(kind);
  const { shareCsv, isDownloading, disabledReason } = useCsvShare();
  const scope = scopeField.value;
  const csvExport =
    kind === 'bookings' ? createBookingsExport(scope, dates) : createRevenueExport(scope, year);
  const kindOptions = EXPORT_KINDS.map((value) => ({ value, label: t(`kinds.${value}.label`) }));

  return (
    <FormScreen
      title={t('title')}
      onBack={navigation.goBack}
      controls={<SegmentedControl options={kindOptions} value={kind} onChange={setKind} />}
      banner={<OfflineBanner />}
      footer={
        <Button
          icon="share-outline"
          label={t('share')}
          loading={isDownloading}
          disabled={!scope}
          disabledReason={disabledReason}
          onPress={() => shareCsv(csvExport)}
        />
      }
    >
      <ScopeGate>
        <SelectField label={t('property')} {...scopeField} />
        {kind === 'bookings' ? (
          <CheckInDatesField dates={dates} onChange={setDates} />
        ) : (
          <FieldFrame label={t('year')}>
            <YearNavigator
              year={year}
              onChange={setYear}
              className="rounded-control border border-inputBorder px-2"
            />
          </FieldFrame>
        )}
        <AppText variant="secondary" tone="mutedText">
          {t(`kinds.${kind}.contents`)}
        </AppText>
      </ScopeGate>
    </FormScreen>
  );
}
