import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import { useServices } from '../../app/ServicesContext';
import { displayToast } from '../../components';
import { useIsOffline } from '../connectivity/connectivityHooks';
import { useDownloadCsvMutation } from './exportsApi';

// Decoding a response drops its byte order mark, without which Excel misreads accented letters.
const BYTE_ORDER_MARK = '\uFEFF';

function hasDataRows(csvText) {
  return csvText.trimEnd().includes('\n');
}

/** `shareCsv(csvExport)` downloads the file and opens the share sheet. It reports any failure in a toast. */
export function useCsvShare() {
  const { t } = useTranslation('exports');
  const { files } = useServices();
  const isOffline = useIsOffline();
  const [downloadCsv, { isLoading }] = useDownloadCsvMutation();

  async function shareCsv({ kind, params, fileName }) {
    const { data: text, error } = await downloadCsv({ kind, params });
    if (error) return displayToast({ type: 'error', message: getErrorMessage(error) });
    if (!hasDataRows(text)) return displayToast({ type: 'info', message: t('noBookings') });
    return files
      .shareTextFile({ fileName, text: BYTE_ORDER_MARK + text })
      .catch(() => displayToast({ type: 'error', message: t('shareFailed') }));
  }

  return { shareCsv, isDownloading: isLoading, disabledReason: isOffline ? t('offline') : undefined };
}
