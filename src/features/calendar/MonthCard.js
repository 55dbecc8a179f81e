import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  MonthGrid,
  MonthNavigator,
  Skeleton,
  SkeletonBlock,
  TextLink,
  WeekdayHeader,
} from '../../components';
import { getMonth } from '../../utils/dates';
import { QueryView } from '../connectivity/QueryView';
import { useToday } from '../session/sessionHooks';
import { MonthLegend } from './MonthLegend';
import { OccupancyGrid } from './OccupancyGrid';

function renderSkeletonDay() {
  return <SkeletonBlock className="m-0.5 flex-1 opacity-60" />;
}

export function MonthCard({ query, month, onChangeMonth, onSelectDate, onSelectRange }) {
  const { t } = useTranslation('calendar');
  const currentMonth = getMonth(useToday());
  const skeleton = (
    <>
      <WeekdayHeader />
      <Skeleton>
        <MonthGrid month={month} renderDay={renderSkeletonDay} />
      </Skeleton>
      <MonthLegend />
    </>
  );

  return (
    <Card padding="none" className="px-2.5 pb-3 pt-2">
      <MonthNavigator month={month} onChange={onChangeMonth} className="px-0.5" />
      <QueryView query={query} skeleton={skeleton}>
        {({ days }) => (
          <View>
            <WeekdayHeader />
            <OccupancyGrid
              month={month}
              days={days}
              onSelectDate={onSelectDate}
              onSelectRange={onSelectRange}
            />
            <MonthLegend />
          </View>
        )}
      </QueryView>
      {month === currentMonth ? null : (
        <TextLink label={t('backToToday')} onPress={() => onChangeMonth(currentMonth)} className="-mb-2" />
      )}
    </Card>
  );
}
