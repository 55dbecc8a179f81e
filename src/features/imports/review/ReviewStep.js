import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, ScreenScrollView, SectionHeader, TextLink, useConfirm } from '../../../components';
import { useWriteDisabledReason } from '../../connectivity/connectivityHooks';
import { useOrganisation } from '../../session/sessionHooks';
import { ImportFrame, UploadProgress } from '../ImportFrame';
import { describeNotice, describeUploadError } from '../importMessages';
import { AnswerLinks } from './AnswerLinks';
import { OmittedRowLinks } from './OmittedRows';
import { PreviewRowCard } from './RowCards';
import { SummaryCard } from './SummaryCard';

const COLLAPSED_ROW_COUNT = 3;
const WARNING_CODES = ['date_may_be_swapped', 'encoding_assumed'];

function ReviewFooter({ flow }) {
  const { t } = useTranslation('imports');
  const disabledReason = useWriteDisabledReason();
  const { confirm, confirmDialog } = useConfirm();
  const { report, error, isImportStarted } = flow;
  const count = report.imported_count;
  const isOutcomeUnknown = isImportStarted && error?.status === null;

  async function requestImport() {
    const omittedCount = report.row_count - count;
    const isConfirmed = await confirm({
      title: t('confirm.title', { count }),
      message: t(omittedCount > 0 ? 'confirm.withOmitted' : 'confirm.message', { count: omittedCount }),
      confirmLabel: t('confirm.action'),
    });
    if (isConfirmed) flow.confirmImport();
  }

  return (
    <>
      <UploadProgress
        progress={flow.progress}
        completeLabel={isImportStarted ? t('upload.importing') : undefined}
      />
      {error ? (
        <Notice message={isOutcomeUnknown ? t('review.interrupted') : describeUploadError(error)} />
      ) : null}
      <Button
        label={count > 0 ? t('review.submit', { count }) : t('file.chooseAnother')}
        loading={flow.isUploading}
        disabledReason={disabledReason}
        onPress={count > 0 ? requestImport : flow.pickDocument}
      />
      {confirmDialog}
    </>
  );
}

function PreviewRows({ report: { preview_rows: rows, imported_count: importedCount } }) {
  const { t } = useTranslation('imports');
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader
        variant="muted"
        title={t(shownRows.length < importedCount ? 'review.firstRows' : 'review.allRows', {
          count: shownRows.length,
        })}
        actionLabel={shownRows.length < rows.length ? t('review.expand') : undefined}
        onAction={() => setIsExpanded(true)}
      />
      {shownRows.map((row) => (
        <PreviewRowCard key={row.row_number} row={row} />
      ))}
    </>
  );
}

export function ReviewStep({ flow }) {
  const { t } = useTranslation('imports');
  const { currency } = useOrganisation();
  const { report } = flow;

  return (
    <ImportFrame title={t('review.screenTitle')} footer={<ReviewFooter flow={flow} />}>
      <ScreenScrollView onRefresh={async () => flow.isUploading || flow.refreshPreview()}>
        <SummaryCard document={flow.document} report={report} />
        <OmittedRowLinks report={report} onOpen={flow.openStep} />
        {report.notices.map((notice) => (
          <Notice
            key={notice.code}
            tone={WARNING_CODES.includes(notice.code) ? 'pending' : 'inHouse'}
            message={describeNotice(notice, { currency, sheetName: report.sheet_name })}
          />
        ))}
        <PreviewRows report={report} />
        <SectionHeader variant="muted" title={t('answers.title')} />
        <AnswerLinks flow={flow} />
        {report.imported_count > 0 ? (
          <TextLink label={t('file.chooseAnother')} disabled={flow.isUploading} onPress={flow.pickDocument} />
        ) : null}
      </ScreenScrollView>
    </ImportFrame>
  );
}
