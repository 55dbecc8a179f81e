import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../app/ServicesContext';
import { AppText, Button, ButtonRow, displayToast, Notice } from '../../components';
import { EditorSection } from '../editor/EditorSection';
import { WriteButton } from '../editor/WriteButton';
import { useCreateCalendarFeedMutation, useRevokeCalendarFeedMutation } from './propertiesApi';

function NewFeedUrl({ url }) {
  const { t } = useTranslation('properties');
  const { clipboard } = useServices();

  async function copyUrl() {
    await clipboard.copy(url);
    displayToast({ message: t('feed.copied') });
  }

  return (
    <View className="gap-2.5 rounded-row bg-brandTint p-3">
      <AppText variant="label">{t('feed.shownOnce')}</AppText>
      <AppText variant="secondary" tone="secondaryText" selectable>
        {url}
      </AppText>
      <Button label={t('feed.copy')} icon="copy-outline" compact onPress={copyUrl} />
    </View>
  );
}

/** The unit's secret iCalendar link. The server stores only a hash, so a link is shown only when created. */
export function CalendarFeedSection({ unit }) {
  const { t } = useTranslation('properties');
  const [createFeed] = useCreateCalendarFeedMutation();
  const [revokeFeed] = useRevokeCalendarFeedMutation();
  const [url, setUrl] = useState(null);

  async function handleCreate() {
    const feed = await createFeed(unit.id).unwrap();
    setUrl(feed.url);
  }

  async function handleRevoke() {
    await revokeFeed(unit.id).unwrap();
    setUrl(null);
    displayToast({ message: t('feed.revoke.done') });
  }

  const getConfirmation = (action) => ({
    title: t(`feed.${action}.title`),
    message: t(`feed.${action}.message`),
    confirmLabel: t(`feed.${action}.confirm`),
  });

  if (!url && !unit.has_calendar_feed) {
    return (
      <EditorSection title={t('feed.title')} description={t('feed.description')}>
        <WriteButton label={t('feed.create')} icon="link-outline" onAction={handleCreate} />
      </EditorSection>
    );
  }
  return (
    <EditorSection title={t('feed.title')} description={t('feed.instructions')}>
      {url ? (
        <NewFeedUrl url={url} />
      ) : (
        <Notice tone="confirmed" icon="link-outline" message={t('feed.active')} />
      )}
      <ButtonRow>
        <WriteButton
          label={t('feed.replace.action')}
          icon="refresh-outline"
          confirmation={getConfirmation('replace')}
          onAction={handleCreate}
          compact
          className="grow"
        />
        <WriteButton
          label={t('feed.revoke.action')}
          icon="unlink-outline"
          variant="dangerOutline"
          confirmation={getConfirmation('revoke')}
          onAction={handleRevoke}
          compact
          className="grow"
        />
      </ButtonRow>
    </EditorSection>
  );
}
