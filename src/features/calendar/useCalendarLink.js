import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { displayToast } from '../../components';
import { useLazyGetBlockQuery } from '../blocks/blocksApi';

/** Follows the route's `{ blockId, propertyId, date }` once, and clears them so that the same link works again. */
export function useCalendarLink({ onShowDate, onShowProperty, onOpenBlock }) {
  const navigation = useNavigation();
  const { blockId, propertyId, date } = useRoute().params ?? {};
  const [loadBlock] = useLazyGetBlockQuery();

  const followLink = useEffectEvent(async () => {
    navigation.setParams({ blockId: undefined, propertyId: undefined, date: undefined });
    if (date) onShowDate(date);
    if (propertyId) onShowProperty(propertyId);
    if (!blockId) return;

    const { data: block, error } = await loadBlock(blockId);
    if (error) {
      displayToast({ type: 'error', message: getErrorMessage(error) });
      return;
    }
    onShowProperty(block.property_id);
    onOpenBlock(block);
  });

  useEffect(() => {
    if (blockId || propertyId || date) followLink();
  }, [blockId, propertyId, date]);
}
