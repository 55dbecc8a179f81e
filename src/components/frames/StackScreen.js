import { KeyboardAvoidingView, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { FormScrollView } from './FormScrollView';
import { TabScreen } from './TabScreen';

/** A screen above the tabs, with an optional footer that stays above the keyboard. */
export function StackScreen({ footer, children, ...screenProps }) {
  const bottomInset = useBottomInset();
  // Android does not resize an edge-to-edge window for the keyboard, so both platforms use padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <TabScreen {...screenProps}>
        <View className="flex-1" style={{ paddingBottom: footer ? 0 : bottomInset }}>
          {children}
        </View>
        {footer ? (
          <View
            className="gap-2 border-t border-border bg-surface px-4 pt-3"
            style={{ paddingBottom: Math.max(bottomInset, 12) }}
          >
            {footer}
          </View>
        ) : null}
      </TabScreen>
    </KeyboardAvoidingView>
  );
}

export function FormScreen({ scrollViewRef, children, ...screenProps }) {
  return (
    <StackScreen {...screenProps}>
      <FormScrollView
        ref={scrollViewRef}
        className="bg-surface"
        contentContainerClassName="grow gap-3.5 px-4 pb-6 pt-3"
      >
        {children}
      </FormScrollView>
    </StackScreen>
  );
}
