import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useOrganisation } from '../../session/sessionHooks';
import { QUESTION_STEPS } from '../importState';
import { listAnswerOptions } from '../questions/questionOptions';

const STEP_ICONS = {
  sheet_name: 'albums-outline',
  columns: 'grid-outline',
  units: 'bed-outline',
  statuses: 'pricetag-outline',
  date_order: 'calendar-outline',
  decimal_separator: 'cash-outline',
  allow_missing_amount: 'wallet-outline',
  phone_country: 'call-outline',
};

/** How the file was read. Each row reopens its step. */
export function AnswerLinks({ flow }) {
  const { t } = useTranslation('imports');
  const organisation = useOrganisation();
  const { report, options } = flow;
  const usedHeaders = Object.values(report.column_mapping);
  const unusedHeaders = report.headers.filter((header) => !usedHeaders.includes(header));
  const listingCount = Object.keys(report.unit_mapping).length;
  const wordCount = Object.keys(report.status_mapping).length;

  function describeAnswer(code) {
    const answer = listAnswerOptions(code, flow, organisation).find(({ value }) => value === options[code]);
    return ['date_order', 'decimal_separator'].includes(code) ? answer.description : answer.label;
  }

  const subtitlesByStep = {
    sheet_name: report.sheet_names.length > 1 && report.sheet_name,
    columns:
      unusedHeaders.length > 0
        ? t('answers.unusedColumns', { headers: unusedHeaders.join(', ') })
        : t('answers.allColumns'),
    units: listingCount > 0 && t('answers.listingCount', { count: listingCount }),
    statuses: report.column_mapping.status && wordCount > 0 && t('answers.wordCount', { count: wordCount }),
    ...Object.fromEntries(QUESTION_STEPS.map((code) => [code, code in options && describeAnswer(code)])),
  };

  return Object.entries(subtitlesByStep)
    .filter(([, subtitle]) => subtitle)
    .map(([step, subtitle]) => (
      <ListRow
        key={step}
        icon={STEP_ICONS[step]}
        title={t(`answers.titles.${step}`)}
        subtitle={subtitle}
        disabled={flow.isUploading}
        onPress={() => flow.openStep(step)}
      />
    ));
}
