import { View } from 'react-native';

import { AppText, SectionHeader } from '../../components';

/** A part of a form under a dividing line, with an optional `title` and `description`. */
export function EditorSection({ title, description, children }) {
  return (
    <View className="mt-1.5 gap-3 border-t border-border pt-4">
      {title ? <SectionHeader title={title} className="-mb-2" /> : null}
      {description ? (
        <AppText variant="secondary" tone="mutedText">
          {description}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}
