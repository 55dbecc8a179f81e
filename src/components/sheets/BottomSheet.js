import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useBottomInset';
import { AppText } from '../AppText';
import { FormScrollView } from '../frames/FormScrollView';
import { IconButton } from '../IconButton';
import { AppModal } from './AppModal';

const ENTRY_OFFSET = 160;
const CLOSE_DRAG_DISTANCE = 80;
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

function SheetHeader({ title, subtitle, onClose }) {
  const { t } = useTranslation();
  return (
    <View className="pb-2 pl-4 pr-3">
      <View className="my-2 h-1 w-10 self-center rounded-full bg-inputBorder" />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" tone="mutedText" numberOfLines={3}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
      </View>
    </View>
  );
}

function SheetPanel({ title, subtitle, footer, scrollable = true, fullHeight = false, onClose, children }) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View
        style={[{ flexGrow: fullHeight ? 1 : 0, flexShrink: 1, marginTop: insets.top + 24 }, slideStyle]}
      >
        <View
          className="shrink grow rounded-t-sheet bg-surface"
          style={{ paddingBottom: Math.max(bottomInset, 12) }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
            </View>
          </GestureDetector>
          {scrollable ? (
            <FormScrollView contentContainerClassName="gap-3.5 px-4 py-1">{children}</FormScrollView>
          ) : (
            children
          )}
          {footer ? <View className="gap-2 px-4 pt-3">{footer}</View> : null}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Render a sheet or dialog that opens above this one among its children: iOS cannot present a sibling. */
export function BottomSheet({ visible, onDismissed, ...panelProps }) {
  return (
    <AppModal
      visible={visible}
      label={panelProps.title}
      onClose={panelProps.onClose}
      onDismissed={onDismissed}
    >
      <SheetPanel {...panelProps} />
    </AppModal>
  );
}
