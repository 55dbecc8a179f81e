import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { EmptyState, LIST_CONTENT_STYLE, ListRow, SectionHeader } from '../../../components';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { formatDateRange } from '../../../utils/dateFormats';
import { joinDetails, preventWrapping } from '../../../utils/text';
import { useToday } from '../../session/sessionHooks';

const ICONS = { free: 'bed-outline', swap: 'swap-horizontal-outline', unavailable: 'ban-outline' };
const CONTENT_STYLE = { ...LIST_CONTENT_STYLE, gap: 8 };

function MoveOptionRow({ option, disabled, onSelect }) {
  const { t } = useTranslation('bookings');
  const today = useToday();
  const { unit, kind, occupant, reason } = option;
  const details = occupant
    ? [occupant.guest_name, preventWrapping(formatDateRange(occupant.check_in, occupant.check_out, today))]
    : [t('move.capacity', { count: unit.max_guests }), reason && t(`move.reasons.${reason}`)];

  return (
    <ListRow
      icon={ICONS[kind]}
      title={unit.name}
      subtitle={joinDetails(details)}
      disabled={disabled || kind === 'unavailable'}
      onPress={() => onSelect(option)}
    />
  );
}

export function MoveOptionList({ options, header, disabled, onSelect, onRefresh }) {
  const { t } = useTranslation('bookings');
  const refreshProps = usePullToRefresh(onRefresh);
  const sections = Object.keys(ICONS)
    .map((kind) => ({ key: kind, data: options.filter((option) => option.kind === kind) }))
    .filter(({ data }) => data.length > 0);

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ unit }) => unit.id}
      renderItem={({ item }) => <MoveOptionRow option={item} disabled={disabled} onSelect={onSelect} />}
      renderSectionHeader={({ section }) => (
        <SectionHeader variant="muted" title={t(`move.sections.${section.key}`)} />
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon="bed-outline" title={t('move.empty.title')} message={t('move.empty.message')} />
      }
      contentContainerStyle={CONTENT_STYLE}
      {...refreshProps}
    />
  );
}
