import { fireEvent, render, screen } from '@testing-library/react-native';

import { BarChart, LineChart } from '..';
import { createScale, getAxisMax, layOutAxisLabels, listLineSegments } from './chartGeometry';

const SCALE = createScale({ left: 0, right: 100, top: 0, bottom: 100, pointCount: 4, axisMax: 100 });

async function renderChart(Chart, values) {
  const points = values.map((value, index) => ({
    value,
    label: `${index + 1} Jan`,
    valueLabel: `€${value}`,
  }));
  await render(<Chart points={points} formatAxisValue={String} summary="Revenue" emptyNote="No revenue" />);
  await fireEvent(screen.getByRole('img').parent, 'layout', { nativeEvent: { layout: { width: 300 } } });
}

test('a bar chart draws bars only for positive values', async () => {
  await renderChart(BarChart, [300, 0, null, 150]);
  expect(screen.getAllByTestId('chart-bar')).toHaveLength(2);
});

test('touching a chart shows the value under the finger', async () => {
  await renderChart(LineChart, [300, 0, 150]);
  await fireEvent(screen.getByRole('img'), 'responderGrant', { nativeEvent: { locationX: 290 } });
  expect(screen.getByText('3 Jan · €150')).toBeOnTheScreen();
});

test('a chart without data announces its note', async () => {
  await renderChart(LineChart, [0, null]);
  expect(screen.getByRole('img')).toHaveAccessibleName('No revenue');
});

test.each([
  [0, 1],
  [3620, 4000],
  [1000, 1000],
  [8100, 10000],
])('the axis for a maximum of %d ends at %d', (value, expected) => {
  expect(getAxisMax([value])).toBe(expected);
});

test('a null value splits the line', () => {
  const points = [10, 20, null, 40].map((value) => ({ value }));
  expect(listLineSegments(points, SCALE, 0, 3).map((segment) => segment.length)).toEqual([2, 1]);
});

test('an axis label that would overlap the priority label is omitted', () => {
  const points = [{ axisLabel: '1 Jan' }, { axisLabel: 'Today' }, {}, { axisLabel: '4 Jan' }];
  expect(layOutAxisLabels(points, SCALE, 1).map(({ text }) => text)).toEqual(['Today', '4 Jan']);
});
