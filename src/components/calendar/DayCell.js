import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatDate } from '../../utils/dateFormats';
import { getDayOfMonth } from '../../utils/dates';
import { AppText } from '../AppText';
import { HatchPattern } from '../artwork/HatchPattern';
import { Icon } from '../Icon';

const APPEARANCES = {
  free: { classes: '', tone: 'text' },
  partlyBooked: { classes: 'bg-partlyBooked', tone: 'confirmed' },
  fullyBooked: { classes: 'bg-fullyBooked', tone: 'confirmed' },
  blocked: { classes: '', tone: 'neutral' },
  rangeEdge: { classes: 'bg-action', tone: 'surface', isSelected: true },
  rangeInside: { classes: 'bg-selectedRange', tone: 'text', isSelected: true },
};

/**
 * One day of a MonthGrid. With a stable `onPress(date)` it renders only when its own day changes.
 * An empty `caption` keeps the number aligned with days that have one.
 */
export const DayCell = memo(function DayCell({
  date,
  appearance = 'free',
  caption,
  isToday = false,
  isPartlyBlocked = false,
  disabled = false,
  description = caption,
  onPress,
  ...pressableProps
}) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const { classes, tone, isSelected = false } = APPEARANCES[appearance];
  const label = [formatDate(date, 'full'), isToday && t('today'), description].filter(Boolean).join(', ');

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress(date)}
      className={`flex-1 ${isSelected ? 'active:opacity-100' : 'active:opacity-60'} ${isNarrowScreen ? 'p-px' : 'p-0.5'}`}
      {...pressableProps}
    >
      <View className={`flex-1 items-center justify-center overflow-hidden rounded-control ${classes}`}>
        {appearance === 'blocked' ? <HatchPattern /> : null}
        {isToday ? <View className="absolute inset-0 rounded-control border-2 border-brand" /> : null}
        {isPartlyBlocked ? (
          <View className="absolute right-[3px] top-[3px]">
            <Icon name="ban" size={9} tone={tone} />
          </View>
        ) : null}
        <AppText weight="semibold" tone={disabled ? 'disabledText' : tone} maxFontSizeMultiplier={1.3}>
          {getDayOfMonth(date)}
        </AppText>
        {caption === undefined ? null : (
          <AppText
            variant="micro"
            tone={tone}
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
            className="h-3.5"
            style={{ fontSize: isNarrowScreen ? 9 : 10 }}
          >
            {caption}
          </AppText>
        )}
      </View>
    </Pressable>
  );
});
