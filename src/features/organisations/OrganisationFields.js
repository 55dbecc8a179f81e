import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSelectField, Notice } from '../../components';
import { NameField } from '../editor/NameField';
import { listSelectedFirst, toCurrencyOption, toTimezoneOption } from './lookupOptions';
import { useListCurrenciesQuery, useListTimezonesQuery } from './organisationsApi';

export function OrganisationFields({ form, isCurrencyLocked = false }) {
  const { t } = useTranslation('settings');
  const [currency, timezone] = useWatch({ control: form.control, name: ['currency', 'timezone'] });
  const currenciesQuery = useListCurrenciesQuery();
  const timezonesQuery = useListTimezonesQuery();
  const failedQueries = [currenciesQuery, timezonesQuery].filter(({ isError }) => isError);
  const currencyOptions = (currenciesQuery.currentData ?? []).map(toCurrencyOption);
  const timezoneOptions = (timezonesQuery.currentData ?? []).map(toTimezoneOption);
  const emptyMessage = t(failedQueries.length > 0 ? 'organisation.lookupFailed' : 'common:loading');

  return (
    <>
      <NameField form={form} label={t('organisation.name')} placeholder={t('organisation.namePlaceholder')} />
      <FormSelectField
        form={form}
        name="currency"
        rules={{ required: t('errors:fieldCodes.unknown_currency') }}
        label={t('organisation.currency')}
        hint={t(isCurrencyLocked ? 'organisation.currencyLocked' : 'organisation.currencyHint')}
        options={listSelectedFirst(currencyOptions, toCurrencyOption({ code: currency }))}
        emptyMessage={emptyMessage}
        disabled={isCurrencyLocked}
        searchable
      />
      <FormSelectField
        form={form}
        name="timezone"
        rules={{ required: t('errors:fieldCodes.unknown_timezone') }}
        label={t('organisation.timezone')}
        hint={t('organisation.timezoneHint')}
        options={listSelectedFirst(timezoneOptions, toTimezoneOption({ name: timezone }))}
        emptyMessage={emptyMessage}
        searchable
      />
      {failedQueries.length > 0 ? (
        <Notice
          message={t('organisation.lookupFailed')}
          actionLabel={t('common:actions.retry')}
          onAction={() => failedQueries.forEach(({ refetch }) => refetch())}
        />
      ) : null}
    </>
  );
}
