import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, OptionSheet, ScreenScrollView, SectionHeader, SelectField } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { omitNewUnits } from '../units/unitMapping';
import { AnswerRow, describeMatch, describeOmission } from './AnswerRow';
import { assignColumn, findField, IMPORT_FIELDS, listMissingFields } from './columnMapping';
import { QuestionFrame, QuestionHeading } from './QuestionFrame';

function MissingFieldsCard({ report, mapping, onAssign }) {
  const { t } = useTranslation('imports');
  const options = report.columns.map(({ header, sample_values }) => ({
    value: header,
    label: header,
    description: joinDetails(sample_values),
  }));
  return (
    <Card className="gap-3.5">
      {report.missing_columns.map((field) => (
        <SelectField
          key={field}
          label={t(`columns.ask.${field}`)}
          placeholder={t('columns.placeholder')}
          options={options}
          value={mapping[field]}
          hint={options.find(({ value }) => value === mapping[field])?.description}
          onChange={(header) => onAssign(header, field)}
        />
      ))}
    </Card>
  );
}

export function ColumnsStep({ flow }) {
  const { t } = useTranslation('imports');
  const { report } = flow;
  const [mapping, setMapping] = useState(report.column_mapping);
  const [openColumn, setOpenColumn] = useState(null);
  const missingNames = listMissingFields(mapping).map((field) => t(`fields.${field}`));
  const mode = report.missing_columns.length > 0 ? 'missing' : 'review';
  const assignField = (header, field) => setMapping(assignColumn(mapping, header, field));

  function submitColumns() {
    // A new unit's name and capacity come from the columns.
    flow.submitAnswer({ column_mapping: assignColumn(mapping, null, null), ...omitNewUnits(flow.options) });
  }

  function describeColumn(header) {
    const field = findField(mapping, header);
    return field ? describeMatch(t(`fields.${field}`)) : describeOmission(t('columns.unused'));
  }

  return (
    <QuestionFrame
      flow={flow}
      incompleteReason={
        missingNames.length > 0 ? t('columns.incomplete', { names: missingNames.join(', ') }) : undefined
      }
      onSubmit={submitColumns}
    >
      <ScreenScrollView>
        <QuestionHeading
          flow={flow}
          title={t(`columns.${mode}.title`)}
          message={t(`columns.${mode}.message`)}
        />
        {mode === 'missing' ? (
          <MissingFieldsCard report={report} mapping={mapping} onAssign={assignField} />
        ) : null}
        <SectionHeader
          variant="muted"
          title={t('columns.listTitle')}
          actionLabel={report.sheet_names.length > 1 ? t('columns.changeSheet') : undefined}
          onAction={() => flow.openStep('sheet_name')}
        />
        {report.columns.map((column) => (
          <AnswerRow
            key={column.header}
            title={column.header}
            detail={joinDetails(column.sample_values) || t('columns.empty')}
            answer={describeColumn(column.header)}
            onPress={() => setOpenColumn(column)}
          />
        ))}
      </ScreenScrollView>
      <OptionSheet
        visible={Boolean(openColumn)}
        title={t('columns.sheetTitle', { header: openColumn?.header })}
        subtitle={joinDetails(openColumn?.sample_values ?? [])}
        options={[
          { value: null, label: t('columns.unused') },
          ...IMPORT_FIELDS.map((field) => ({ value: field, label: t(`fields.${field}`) })),
        ]}
        value={openColumn && findField(mapping, openColumn.header)}
        onSelect={(field) => assignField(openColumn.header, field)}
        onClose={() => setOpenColumn(null)}
      />
    </QuestionFrame>
  );
}
