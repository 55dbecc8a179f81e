import { useTranslation } from 'react-i18next';

import { displayToast } from '../../components';
import { ActionButton } from '../editor/ActionButton';
import { useUpdatePropertyMutation } from './propertiesApi';

/** Archives an active property, and restores an archived one. */
export function ArchiveButton({ property: { id, name, active } }) {
  const { t } = useTranslation('properties');
  const [updateProperty] = useUpdatePropertyMutation();

  async function toggleActive() {
    await updateProperty({ id, active: !active }).unwrap();
    displayToast({ message: t(active ? 'archive.done' : 'restore.done', { name }) });
  }

  if (!active)
    return <ActionButton label={t('restore.action')} icon="refresh-outline" onAction={toggleActive} />;
  return (
    <ActionButton
      label={t('archive.action')}
      icon="archive-outline"
      confirmation={{
        title: t('archive.title', { name }),
        message: t('archive.message'),
        confirmLabel: t('archive.confirm'),
      }}
      onAction={toggleActive}
    />
  );
}
