import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, ScreenScrollView, SelectField, TextLink } from '../../../components';
import { useOrganisation } from '../../session/sessionHooks';
import { ChoiceList } from './ChoiceList';
import { QuestionFrame, QuestionHeading } from './QuestionFrame';
import { listAnswerOptions } from './questionOptions';

function ExampleCard({ question }) {
  const { t } = useTranslation('imports');
  return (
    <Card className="items-center gap-1">
      <AppText variant="secondary" tone="mutedText">
        {t('questions.example', { rowNumber: question.row_number })}
      </AppText>
      <AppText variant="amount" align="center" tabular>
        {question.value}
      </AppText>
    </Card>
  );
}

/** Asks for the single option that `flow.step` names. */
export function ChoiceStep({ flow }) {
  const { t } = useTranslation('imports');
  const code = flow.step;
  const question = flow.questions.find((candidate) => candidate.code === code);
  const options = listAnswerOptions(code, flow, useOrganisation());
  const [value, setValue] = useState(code === 'sheet_name' ? flow.report.sheet_name : flow.options[code]);
  const hasAmountColumn = ['room_revenue', 'nightly_rate'].some((field) => flow.report.column_mapping[field]);
  const textValues = { count: question?.row_count, rowNumber: question?.row_number };

  return (
    <QuestionFrame
      flow={flow}
      incompleteReason={value === undefined ? t('questions.incomplete') : undefined}
      onSubmit={() => flow.submitAnswer({ [code]: value })}
    >
      <ScreenScrollView>
        <QuestionHeading
          flow={flow}
          title={t(`questions.${code}.title`, textValues)}
          message={t(`questions.${code}.message`, textValues)}
        />
        {question?.value ? <ExampleCard question={question} /> : null}
        {code === 'phone_country' ? (
          <SelectField
            label={t('questions.phone_country.label')}
            options={options}
            value={value}
            onChange={setValue}
          />
        ) : (
          <ChoiceList options={options} value={value} onChange={setValue} />
        )}
        {code === 'allow_missing_amount' && !hasAmountColumn ? (
          <TextLink
            label={t('questions.allow_missing_amount.chooseColumn')}
            disabled={flow.isUploading}
            onPress={() => flow.openStep('columns')}
          />
        ) : null}
      </ScreenScrollView>
    </QuestionFrame>
  );
}
