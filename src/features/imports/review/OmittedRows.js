import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { AppText, IconDisc, LIST_CONTENT_STYLE, ListRow } from '../../../components';
import { ImportFrame } from '../ImportFrame';
import { ChangedRowCard, DuplicateRowCard, RefusedRowCard } from './RowCards';

const CATEGORIES = {
  refused: { rowsKey: 'errors', RowCard: RefusedRowCard, icon: 'alert-circle-outline', tone: 'error' },
  changed: { rowsKey: 'changed_rows', RowCard: ChangedRowCard, icon: 'swap-horizontal', tone: 'pending' },
  duplicate: { rowsKey: 'duplicate_rows', RowCard: DuplicateRowCard, icon: 'copy-outline', tone: 'neutral' },
  skipped: { icon: 'remove-circle-outline', tone: 'neutral' },
};

/** Lists the rows of the category that `flow.step` names. */
export function OmittedRowsStep({ flow }) {
  const { t } = useTranslation('imports');
  const category = flow.step;
  const report = flow.result ?? flow.report;
  const closeList = () => flow.openStep(null);
  // Android's back button and the back swipe close the list, not the screen.
  usePreventRemove(true, closeList);
  const { rowsKey, RowCard } = CATEGORIES[category];
  const rows = report[rowsKey];
  const count = report[`${category}_count`];
  return (
    <ImportFrame title={t(`omitted.${category}.title`, { count })} onClose={undefined} onBack={closeList}>
      <FlatList
        data={rows}
        keyExtractor={(row) => String(row.row_number)}
        renderItem={({ item }) => <RowCard row={item} />}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={<AppText tone="mutedText">{t(`omitted.${category}.explanation`)}</AppText>}
        ListFooterComponent={
          count > rows.length ? (
            <AppText variant="caption" tone="mutedText" align="center">
              {t('review.moreRows', { count: count - rows.length })}
            </AppText>
          ) : null
        }
      />
    </ImportFrame>
  );
}

/** One row for each of `categories` that is not empty in `report`. */
export function OmittedRowLinks({ report, categories = Object.keys(CATEGORIES), onOpen }) {
  const { t } = useTranslation('imports');
  return categories
    .filter((category) => report[`${category}_count`] > 0)
    .map((category) => {
      const { rowsKey, icon, tone } = CATEGORIES[category];
      return (
        <ListRow
          key={category}
          leading={<IconDisc name={icon} tone={tone} />}
          title={t(`omitted.${category}.title`, { count: report[`${category}_count`] })}
          subtitle={t(`omitted.${category}.subtitle`)}
          onPress={rowsKey && (() => onOpen(category))}
        />
      );
    });
}
