import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ROUTES } from '../../navigation/routes';
import { BOOKING_STATUS_TONES } from '../../styles/tones';
import { formatDateRange } from '../../utils/dateFormats';
import { addDays } from '../../utils/dates';
import { BLOCK_REASON_ICONS } from '../blocks/blockReasons';
import { useOpenBooking } from '../bookings/useOpenBooking';
import { FreeNights } from './FreeNights';
import { shortenName } from './shortenName';
import { TimelineBar } from './TimelineBar';
import { CONTENT_WIDTH, countLabelCharacters, getNightsFrame, UNIT_ROW_HEIGHT } from './timelineLayout';
import { listUnitSegments } from './unitSegments';

const STATUS_ICONS = {
  pending: 'time-outline',
  confirmed: 'checkmark',
  in_house: 'key',
  completed: 'exit-outline',
};

function describeBar(label, state, unit, record) {
  return [label, state, unit.name, formatDateRange(record.start_date, record.end_date)].join(', ');
}

function StaySegment({ unit, segment: { stay }, frame }) {
  const { t } = useTranslation('calendar');
  const openBooking = useOpenBooking();
  const state = stay.overdue ? t('timeline.overdue') : t(`common:bookingStatus.${stay.status}`);
  return (
    <TimelineBar
      label={shortenName(stay.guest_name, countLabelCharacters(frame.width))}
      icon={stay.overdue ? 'alert-circle' : STATUS_ICONS[stay.status]}
      tone={stay.overdue ? 'error' : BOOKING_STATUS_TONES[stay.status]}
      description={describeBar(stay.guest_name, state, unit, stay)}
      onPress={() => openBooking({ id: stay.booking_id })}
      {...frame}
    />
  );
}

function BlockSegment({ unit, segment: { block }, frame, onOpenBlock }) {
  const { t } = useTranslation('calendar');
  const reason = t(`common:blockReason.${block.reason}`);
  return (
    <TimelineBar
      isHatched
      label={reason}
      icon={BLOCK_REASON_ICONS[block.reason]}
      tone="neutral"
      description={describeBar(reason, t('day.blocked'), unit, block)}
      onPress={() => onOpenBlock(block)}
      {...frame}
    />
  );
}

function FreeSegment({ unit, segment: { startDate, endDate }, frame }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  if (!unit.active) return null;

  function bookNight(nightIndex) {
    navigation.navigate(ROUTES.bookingEditor, {
      initialValues: {
        property_id: unit.property_id,
        unit_id: unit.id,
        check_in: addDays(startDate, nightIndex),
        check_out: addDays(startDate, nightIndex + 1),
      },
    });
  }

  const dates = formatDateRange(startDate, endDate);
  return (
    <FreeNights
      description={t('timeline.freeNights', { unitName: unit.name, dates })}
      onPress={bookNight}
      {...frame}
    />
  );
}

function OutOfServiceSegment({ unit, segment: { startDate, endDate }, frame }) {
  const { t } = useTranslation('calendar');
  return (
    <TimelineBar
      isOutlined
      label={t('timeline.closed')}
      icon="remove-circle-outline"
      tone="neutral"
      description={[t('day.outOfService'), unit.name, formatDateRange(startDate, endDate)].join(', ')}
      {...frame}
    />
  );
}

const SEGMENT_COMPONENTS = {
  stay: StaySegment,
  block: BlockSegment,
  free: FreeSegment,
  outOfService: OutOfServiceSegment,
};

/** One unit's nights in `range`. A refetch keeps an unchanged `unit`'s identity, so its row does not render. */
export const TimelineRow = memo(function TimelineRow({ unit, top, range, originDate, scrollX, onOpenBlock }) {
  return (
    <View
      testID="timeline-row"
      className="absolute left-0 border-b border-mutedBackground"
      style={{ top, width: CONTENT_WIDTH, height: UNIT_ROW_HEIGHT }}
    >
      {listUnitSegments(unit, range).map((segment) => {
        const Segment = SEGMENT_COMPONENTS[segment.type];
        return (
          <Segment
            key={segment.endDate}
            unit={unit}
            segment={segment}
            frame={{ ...getNightsFrame(originDate, segment), scrollX }}
            onOpenBlock={onOpenBlock}
          />
        );
      })}
    </View>
  );
});
