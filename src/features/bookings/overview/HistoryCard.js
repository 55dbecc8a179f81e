import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card } from '../../../components';
import { useOrganisation } from '../../session/sessionHooks';
import { describeEvent } from './describeEvent';

function HistoryEntry({ event, isLatest }) {
  const { title, caption, changes } = describeEvent(event, useOrganisation());
  return (
    <View role="listitem" className="flex-row gap-2.5">
      <View className={`mt-[5px] h-2.5 w-2.5 rounded-full ${isLatest ? 'bg-brand' : 'bg-inputBorder'}`} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText weight="semibold" className="shrink">
            {title}
          </AppText>
          <AppText variant="caption" tone="mutedText" className="shrink">
            {caption}
          </AppText>
        </View>
        {changes.map(({ label, oldValue, newValue }) => (
          <AppText key={label} variant="secondary" tone="mutedText">
            {`${label}: ${oldValue} → `}
            <AppText variant="label">{newValue}</AppText>
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** Shows `events` newest first. They are undefined for a booking that was opened offline. */
export function HistoryCard({ events }) {
  const { t } = useTranslation('bookings');
  return (
    <Card title={t('history.title')}>
      {events ? (
        <View role="list" aria-label={t('history.title')} className="gap-3">
          {[...events].reverse().map((event, index) => (
            <HistoryEntry key={event.id} event={event} isLatest={index === 0} />
          ))}
        </View>
      ) : (
        <AppText tone="mutedText">{t('history.offline')}</AppText>
      )}
    </Card>
  );
}
