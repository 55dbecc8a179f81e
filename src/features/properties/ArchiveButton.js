import { useTranslation } from 'react-i18next';

import { displayToast } from '../../components';
import { WriteButton } from '../editor/WriteButton';
import { useEditPropertyMutation } from './propertiesApi';

/** Archives an active property, and restores an archived one. */
export function ArchiveButton({ property: { id, name, active } }) {
  const { t } = useTranslation('properties');
  const [editProperty] = useEditPropertyMutation();

  async function toggleActive() {
    await editProperty({ id, active: !active }).unwrap();
    displayToast({ message: t(active ? 'archive.done' : 'restore.done', { name }) });
  }

  if (!active)
    return <WriteButton label={t('restore.action')} icon="refresh-outline" onAction={toggleActive} />;
  return (
    <WriteButton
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
