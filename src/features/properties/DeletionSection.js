import { useTranslation } from 'react-i18next';

import { displayToast } from '../../components';
import { EditorSection } from '../editor/EditorSection';
import { WriteButton } from '../editor/WriteButton';

/**
 * Offers to delete `record`, or says why its bookings prevent that.
 * `recordType` is `property` or `unit`. `onDelete` rejects with an `ApiError`.
 */
export function DeletionSection({ recordType, record: { name, has_bookings }, onDelete }) {
  const { t } = useTranslation('properties');
  if (has_bookings) return <EditorSection description={t(`${recordType}.delete.hasBookings`)} />;

  async function deleteRecord() {
    await onDelete();
    displayToast({ message: t('deleted', { name }) });
  }

  return (
    <EditorSection>
      <WriteButton
        label={t(`${recordType}.delete.action`)}
        icon="trash-outline"
        variant="dangerOutline"
        confirmation={{
          title: t('deleteTitle', { name }),
          message: t(`${recordType}.delete.message`),
          confirmLabel: t('common:actions.delete'),
        }}
        onAction={deleteRecord}
      />
    </EditorSection>
  );
}
