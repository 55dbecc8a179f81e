import { useState } from 'react';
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

function OmittedRowList({ report, category, onBack }) {
  const { t } = useTranslation('imports');
  const { rowsKey, RowCard } = CATEGORIES[category];
  const rows = report[rowsKey];
  const count = report[`${category}_count`];
  return (
    <ImportFrame title={t(`omitted.${category}.title`, { count })} onClose={undefined} onBack={onBack}>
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

/**
 * The rows that `report` leaves out: `links` has one row for each non-empty category, and `openList` is the
 * screen of the one that was pressed, or null.
 */
export function useOmittedRows(report, categories = Object.keys(CATEGORIES)) {
  const { t } = useTranslation('imports');
  const [openCategory, setOpenCategory] = useState(null);

  const links = categories
    .filter((category) => report[`${category}_count`] > 0)
    .map((category) => {
      const { rowsKey, icon, tone } = CATEGORIES[category];
      return (
        <ListRow
          key={category}
          leading={<IconDisc name={icon} tone={tone} />}
          title={t(`omitted.${category}.title`, { count: report[`${category}_count`] })}
          subtitle={t(`omitted.${category}.subtitle`)}
          onPress={rowsKey && (() => setOpenCategory(category))}
        />
      );
    });
  const openList = openCategory && (
    <OmittedRowList report={report} category={openCategory} onBack={() => setOpenCategory(null)} />
  );
  return { links, openList };
}
