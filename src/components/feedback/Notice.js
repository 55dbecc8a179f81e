import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getToneColors } from '../../styles/tones';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TextLink } from '../TextLink';

export function Notice({ message, tone = 'error', icon, actionLabel, onAction, className = '' }) {
  const isError = tone === 'error';
  useAnnouncement(isError && message);
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-control px-3 ${className}`}
      style={{ backgroundColor: getToneColors(tone).background }}
    >
      <Icon name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')} tone={tone} />
      {/* A long action wraps below the message instead of narrowing it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
        <AppText
          role={isError ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          tone={tone}
          className="shrink grow basis-40 py-2.5"
        >
          {message}
        </AppText>
        {actionLabel ? <TextLink label={actionLabel} tone={tone} onPress={onAction} /> : null}
      </View>
    </View>
  );
}
