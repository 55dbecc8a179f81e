import { useTranslation } from 'react-i18next';

import { FileStep } from '../features/imports/FileStep';
import { ChoiceStep } from '../features/imports/questions/ChoiceStep';
import { ColumnsStep } from '../features/imports/questions/ColumnsStep';
import { StatusesStep } from '../features/imports/questions/StatusesStep';
import { OmittedRowsStep } from '../features/imports/review/OmittedRows';
import { ResultStep } from '../features/imports/review/ResultStep';
import { ReviewStep } from '../features/imports/review/ReviewStep';
import { UnitsStep } from '../features/imports/units/UnitsStep';
import { useImportFlow } from '../features/imports/useImportFlow';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';

const STEP_COMPONENTS = {
  file: FileStep,
  columns: ColumnsStep,
  statuses: StatusesStep,
  units: UnitsStep,
  review: ReviewStep,
  result: ResultStep,
  refused: OmittedRowsStep,
  changed: OmittedRowsStep,
  duplicate: OmittedRowsStep,
};

export function ImportScreen() {
  const { t } = useTranslation('imports');
  const flow = useImportFlow();
  const Step = STEP_COMPONENTS[flow.step] ?? ChoiceStep;
  const isUnfinished = Boolean(flow.report && !flow.result);
  const { discardDialog } = useDiscardConfirmation(isUnfinished && Step !== OmittedRowsStep, {
    title: t('leave.title'),
    message: t(flow.isImportStarted ? 'leave.startedMessage' : 'leave.message'),
    confirmLabel: t('leave.confirm'),
    cancelLabel: t('leave.cancel'),
  });

  // The key resets a step's unsent answers for each new report.
  return (
    <>
      <Step key={`${flow.step}/${flow.reportCount}`} flow={flow} />
      {discardDialog}
    </>
  );
}
