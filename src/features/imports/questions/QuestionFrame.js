import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, ButtonRow, IconText, Notice } from '../../../components';
import { useWriteDisabledReason } from '../../connectivity/connectivityHooks';
import { ImportFrame, UploadProgress } from '../ImportFrame';
import { describeUploadError } from '../importMessages';
import { findPreviousStep } from '../importState';

export function QuestionHeading({ flow, title, message }) {
  return (
    <View className="gap-1.5 py-1">
      <IconText icon="document-text-outline">{flow.document.name}</IconText>
      <AppText role="heading" variant="bandTitle">
        {title}
      </AppText>
      <AppText tone="mutedText">{message}</AppText>
    </View>
  );
}

/** A question's screen. `incompleteReason` disables the main button and says what is missing. */
export function QuestionFrame({ flow, incompleteReason, onSubmit, children }) {
  const { t } = useTranslation('imports');
  const note = useWriteDisabledReason() ?? incompleteReason;
  const previousStep = findPreviousStep(flow, flow.step);

  const footer = (
    <>
      <UploadProgress progress={flow.progress} />
      {flow.error ? <Notice message={describeUploadError(flow.error)} /> : null}
      <ButtonRow note={note}>
        <Button
          variant="secondary"
          label={t('common:actions.back')}
          disabled={flow.isUploading}
          onPress={() => (previousStep ? flow.openStep(previousStep) : flow.resetImport())}
        />
        <Button
          label={t('continue')}
          disabled={Boolean(note)}
          loading={flow.isUploading}
          onPress={onSubmit}
          className="flex-1"
        />
      </ButtonRow>
    </>
  );
  return <ImportFrame footer={footer}>{children}</ImportFrame>;
}
