import { Pressable, View } from 'react-native';

import { shadows } from '../styles/shadows';
import { AppText } from './AppText';

const PADDING_CLASSES = { regular: 'p-4', compact: 'px-3.5 py-3', none: '' };

export function Card({
  title,
  onPress,
  accessibilityLabel,
  padding = 'regular',
  className = '',
  children,
  ...viewProps
}) {
  const classes = `rounded-card bg-surface ${PADDING_CLASSES[padding]} ${className}`;
  const content = (
    <>
      {title ? (
        <AppText role="heading" variant="cardTitle" className="mb-2">
          {title}
        </AppText>
      ) : null}
      {children}
    </>
  );

  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} style={shadows.card} className={classes} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={shadows.card}
      className={`${classes} active:bg-mutedBackground`}
      {...viewProps}
    >
      {content}
    </Pressable>
  );
}
