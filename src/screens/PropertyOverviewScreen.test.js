import { screen } from '@testing-library/react-native';

import { buildProperty } from '../../test/factories';
import { renderScreen } from '../../test/renderScreen';
import { PropertyOverviewScreen } from './PropertyOverviewScreen';

test('a property of 500 units mounts only its first rows', async () => {
  const [unit] = buildProperty().units;
  const units = Array.from({ length: 500 }, (_, index) => ({ ...unit, id: `unit-${index}` }));
  const property = buildProperty({ units });
  await renderScreen(PropertyOverviewScreen, { params: { propertyId: property.id }, properties: [property] });
  expect(screen.getAllByText(unit.name).length).toBeLessThan(50);
});
