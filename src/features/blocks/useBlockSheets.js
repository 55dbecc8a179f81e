import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { displayToast } from '../../components';
import { useDraftState } from '../drafts/draftHooks';
import { usePropertiesQuery } from '../scope/scopeApi';
import { BLOCK_REASONS } from './blockReasons';
import { useLazyGetBlockQuery } from './blocksApi';
import { BlockSheet } from './BlockSheet';

/**
 * Opens block forms; render `blockSheets` once. The forms are a stack, and only the last one shows, while
 * the screen has focus. So a form keeps its values while the user views the record that it conflicts with.
 */
export function useBlockSheets() {
  const isFocused = useIsFocused();
  const { currentData: properties } = usePropertiesQuery();
  const [loadBlock] = useLazyGetBlockQuery();
  const [entries, setEntries] = useDraftState('blockSheets', []);

  const pushEntry = useCallback(
    (entry) =>
      setEntries((current) => [...current.filter(({ block }) => block.id !== entry.block.id), entry]),
    [setEntries],
  );
  const openBlock = useCallback((block) => pushEntry({ block, isNew: false }), [pushEntry]);

  /** Resolves with the block, or with undefined after a toast has explained the failure. */
  async function openBlockById(blockId) {
    const { data: block, error } = await loadBlock(blockId);
    if (error) {
      displayToast({ type: 'error', message: getErrorMessage(error) });
      return undefined;
    }
    openBlock(block);
    return block;
  }

  function openNewBlock(propertyId, { startDate, endDate }) {
    const block = {
      id: randomUUID(),
      property_id: propertyId,
      unit_id: null,
      start_date: startDate,
      end_date: endDate,
      reason: BLOCK_REASONS[0],
      note: '',
    };
    pushEntry({ block, isNew: true });
  }

  const blockSheets = entries.map(({ block, isNew }, index) => {
    const property = properties?.find(({ id }) => id === block.property_id);
    return property ? (
      <BlockSheet
        key={block.id}
        visible={isFocused && index === entries.length - 1}
        block={block}
        isNew={isNew}
        property={property}
        onViewBlock={openBlockById}
        onClose={() => setEntries((current) => current.filter((entry) => entry.block.id !== block.id))}
      />
    ) : null;
  });

  return { openBlock, openBlockById, openNewBlock, blockSheets };
}
