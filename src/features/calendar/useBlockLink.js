import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onLink` with the route's `blockId`, and clears the param so that the same link works again. */
export function useBlockLink(onLink) {
  const navigation = useNavigation();
  const blockId = useRoute().params?.blockId;

  const followLink = useEffectEvent(() => {
    navigation.setParams({ blockId: undefined });
    onLink(blockId);
  });

  useEffect(() => {
    if (blockId) followLink();
  }, [blockId]);
}
