import { useState } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../../components';
import { QueryView } from './QueryView';

/**
 * A QueryView for one part of a screen. Its skeleton keeps the height of the last content, so nothing below
 * moves while other arguments load. `className` lays out both the skeleton's blocks and the content.
 */
export function QuerySection({ query, skeleton, className = '', children }) {
  const [contentHeight, setContentHeight] = useState(0);
  const sizedSkeleton = (
    <Skeleton>
      <View className={className} style={{ minHeight: contentHeight }}>
        {skeleton}
      </View>
    </Skeleton>
  );

  return (
    <QueryView query={query} skeleton={sizedSkeleton} className="-mb-10 -mt-4">
      {(data) => (
        <View className={className} onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}>
          {children(data)}
        </View>
      )}
    </QueryView>
  );
}
