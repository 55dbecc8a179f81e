import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Card, IconDisc, Notice, ScreenScrollView } from '../../components';
import { useWriteDisabledReason } from '../connectivity/connectivityHooks';
import { ImportFrame, UploadProgress } from './ImportFrame';
import { describeUploadError } from './importMessages';
import { SpreadsheetIllustration } from './SpreadsheetIllustration';

const SOURCE_ICONS = { spreadsheet: 'grid-outline', channel: 'globe-outline', pergola: 'download-outline' };

function SourceList() {
  const { t } = useTranslation('imports');
  return (
    <Card title={t('file.sourcesTitle')}>
      <View className="mt-1 gap-3">
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <View key={source} className="flex-row items-center gap-3">
            <IconDisc name={icon} />
            <View className="flex-1">
              <AppText variant="rowTitle">{t(`file.sources.${source}.title`)}</AppText>
              <AppText variant="secondary" tone="mutedText">
                {t(`file.sources.${source}.description`)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

function FileFooter({ flow: { document, error, progress, isUploading, ...actions } }) {
  const { t } = useTranslation('imports');
  const disabledReason = useWriteDisabledReason();
  const canRetry = error && !error.fields && error.status !== 413 && !disabledReason;
  return (
    <>
      {document && (error || isUploading) ? (
        <AppText variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {document.name}
        </AppText>
      ) : null}
      <UploadProgress progress={progress} />
      {error ? (
        <Notice
          message={describeUploadError(error)}
          actionLabel={canRetry ? t('common:actions.retry') : undefined}
          onAction={actions.refreshPreview}
        />
      ) : null}
      {isUploading ? (
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={actions.abortUpload} />
      ) : (
        <Button
          icon="document-attach-outline"
          label={t(error ? 'file.chooseAnother' : 'file.choose')}
          disabledReason={disabledReason}
          onPress={actions.pickDocument}
        />
      )}
    </>
  );
}

export function FileStep({ flow }) {
  const { t } = useTranslation('imports');
  return (
    <ImportFrame footer={<FileFooter flow={flow} />}>
      <ScreenScrollView>
        <SpreadsheetIllustration />
        <View className="gap-1.5 px-2 py-2">
          <AppText role="heading" variant="bandTitle" align="center">
            {t('file.title')}
          </AppText>
          <AppText tone="mutedText" align="center">
            {t('file.message')}
          </AppText>
        </View>
        <SourceList />
        <AppText variant="caption" tone="mutedText" align="center">
          {t('file.limits')}
        </AppText>
      </ScreenScrollView>
    </ImportFrame>
  );
}
