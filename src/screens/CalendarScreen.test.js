import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildMembership, buildOrganisation } from '../../test/factories';
import { respondWithError } from '../../test/fakeApi';
import { flushRequests, renderScreen } from '../../test/renderScreen';
import { baseApi } from '../api/baseApi';
import { WEEK_ROW_HEIGHT } from '../components';
import { listUnitSegments } from '../features/timeline/unitSegments';
import { getDayOfMonth, listDates } from '../utils/dates';
import { playSelectionHaptic } from '../utils/haptics';
import { CalendarScreen } from './CalendarScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'new-block' }));
jest.mock('../utils/haptics');
// A day cell and a timeline row each call one of these once per render.
jest.mock('../utils/dates', () => {
  const actual = jest.requireActual('../utils/dates');
  return { ...actual, getDayOfMonth: jest.fn(actual.getDayOfMonth) };
});
jest.mock('../features/timeline/unitSegments', () => ({
  listUnitSegments: jest.fn(jest.requireActual('../features/timeline/unitSegments').listUnitSegments),
}));

const CELL_WIDTH = 50;
const BLOCK = {
  id: 'block-1',
  property_id: 'property-1',
  unit_id: null,
  start_date: '2027-03-04',
  end_date: '2027-03-06',
  reason: 'maintenance',
  note: 'New boiler',
};

function buildCalendar({ from, to }, unitNames = ['Garden', 'Terrace']) {
  return {
    days: listDates(from, to).map((date) => ({ date, unit_count: 2, booked_count: 0, blocked_count: 0 })),
    units: unitNames.map((name, index) => ({
      id: `unit-${index}`,
      name,
      active: true,
      service_periods: [{ start_date: from, end_date: to }],
      stays: [],
      blocks: [],
    })),
    blocks: [],
  };
}

/** Shows March 2027, which starts on a Monday. */
function renderCalendar(params, routes) {
  return renderScreen(CalendarScreen, {
    params,
    membership: buildMembership({ org: buildOrganisation({ today: '2027-03-01' }) }),
    routes: { 'GET /calendar': (request) => buildCalendar(request.params), ...routes },
  });
}

async function renderMonthGrid() {
  await renderCalendar();
  const layout = { width: 7 * CELL_WIDTH };
  await fireEvent(screen.getByTestId('occupancy-grid'), 'layout', { nativeEvent: { layout } });
  await flushRequests();
  jest.clearAllMocks();
}

function getDayCenter(day) {
  return { x: (((day - 1) % 7) + 0.5) * CELL_WIDTH, y: (Math.floor((day - 1) / 7) + 0.5) * WEEK_ROW_HEIGHT };
}

function buildDragEvent(firstDay, currentDay) {
  const start = getDayCenter(firstDay);
  const { x, y } = getDayCenter(currentDay);
  return { x, y, translationX: x - start.x, translationY: y - start.y };
}

function moveDrag(firstDay, currentDay) {
  return act(() => getByGestureTestId('range-drag').handlers.onUpdate(buildDragEvent(firstDay, currentDay)));
}

async function finishDrag(firstDay, lastDay, state = State.END) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('range-drag'), [
      { state: State.ACTIVE, ...buildDragEvent(firstDay, firstDay) },
      { state, ...buildDragEvent(firstDay, lastDay) },
    ]),
  );
  await flushRequests();
}

describe('dragging a range', () => {
  test('selects the same nights backwards', async () => {
    await renderMonthGrid();
    await finishDrag(12, 9);
    expect(screen.getByRole('button', { name: 'Dates, 9–13 Mar' })).toBeOnTheScreen();
  });

  test('opens nothing when the system cancels the touch', async () => {
    await renderMonthGrid();
    await finishDrag(9, 12, State.CANCELLED);
    expect(screen.queryByText('Block 4 nights')).toBeNull();
  });

  test('plays one haptic for each change of the range', async () => {
    await renderMonthGrid();
    for (const day of [9, 9, 10, 10]) await moveDrag(9, day);
    expect(playSelectionHaptic).toHaveBeenCalledTimes(2);
  });

  test('renders only the days that change', async () => {
    await renderMonthGrid();
    await moveDrag(9, 12);
    getDayOfMonth.mockClear();

    await moveDrag(9, 13);

    expect(getDayOfMonth.mock.calls.flat()).toEqual(['2027-03-12', '2027-03-13']);
  });
});

describe('a link to a block', () => {
  test('opens its sheet', async () => {
    await renderCalendar({ blockId: BLOCK.id }, { 'GET /blocks/block-1': BLOCK });
    expect(screen.getByDisplayValue('New boiler')).toBeOnTheScreen();
  });

  test('says when the block no longer exists', async () => {
    await renderCalendar(
      { blockId: BLOCK.id },
      { 'GET /blocks/block-1': respondWithError(404, { code: 'not_found' }) },
    );
    expect(screen.getByText(/no longer exists/)).toBeOnTheScreen();
  });
});

test('a refetch renders only the timeline rows that changed', async () => {
  const { api, store } = await renderCalendar();
  await fireEvent.press(screen.getByRole('tab', { name: 'Timeline' }));
  await flushRequests();
  listUnitSegments.mockClear();

  api.routes['GET /calendar'] = ({ params }) => buildCalendar(params, ['Garden', 'Loft']);
  await act(() => store.dispatch(baseApi.util.invalidateTags(['Booking'])));
  await flushRequests();

  expect(listUnitSegments.mock.calls.map(([unit]) => unit.name)).toEqual(['Loft']);
});
