import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../styles/colors';

/**
 * Returns the props that add pull to refresh to a list or scroll view. The spinner follows the
 * promise of `refresh`, so background refetches do not show it.
 */
export function usePullToRefresh(refresh, tintColor = colors.brand) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!refresh) return {};
  return {
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={tintColor}
        colors={[colors.brand]}
      />
    ),
  };
}
