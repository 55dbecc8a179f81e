import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText, Icon } from '../../components';
import { shadows } from '../../styles/shadows';
import { DAY_WIDTH, getColumnLeft } from './timelineLayout';
import { useScrollIndex } from './useScrollIndex';

/** Appears while today's column is out of view, pointing towards it. */
export function TodayButton({ today, dateScroll: { originDate, viewportWidth, scrollX, goToDate } }) {
  const { t } = useTranslation('calendar');
  const todayLeft = getColumnLeft(originDate, today) - useScrollIndex(scrollX, DAY_WIDTH) * DAY_WIDTH;
  if (todayLeft >= 0 && todayLeft < viewportWidth) return null;

  return (
    <Pressable
      role="button"
      aria-label={t('backToToday')}
      onPress={() => goToDate(today)}
      style={shadows.floating}
      className="absolute bottom-6 h-11 flex-row items-center gap-1.5 self-center rounded-full bg-surface px-4 active:bg-mutedBackground"
    >
      <Icon name={todayLeft < 0 ? 'arrow-back' : 'arrow-forward'} size={16} tone="action" />
      <AppText weight="semibold" tone="action">
        {t('common:today')}
      </AppText>
    </Pressable>
  );
}
