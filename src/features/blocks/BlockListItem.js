import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { formatDateRange } from '../../utils/dateFormats';
import { countNights } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useToday } from '../session/sessionHooks';
import { BLOCK_REASON_ICONS } from './blockReasons';

export const BlockListItem = memo(function BlockListItem({ block, onPress }) {
  const { t } = useTranslation('calendar');
  const today = useToday();
  return (
    <ListRow
      icon={BLOCK_REASON_ICONS[block.reason]}
      title={joinDetails([t(`common:blockReason.${block.reason}`), block.unit_name ?? t('block.allUnits')])}
      subtitle={joinDetails([
        formatDateRange(block.start_date, block.end_date, today),
        t('common:nightCount', { count: countNights(block.start_date, block.end_date) }),
        block.note,
      ])}
      subtitleLineCount={2}
      onPress={() => onPress(block)}
    />
  );
});
