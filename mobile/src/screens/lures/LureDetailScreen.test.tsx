import { act, screen } from '@testing-library/react-native';

import { setUnits } from '@/stores/preferenceActions';
import type { Lure, Units } from '@/types/api';

import { buildCatalog, buildLure } from '../../../test/catalogBuilders';
import { pressButton } from '../../../test/interactions';
import { PlanStack } from '../../../test/PlanStack';
import { renderWithAccount } from '../../../test/renderWithAccount';

async function openLureOffline(lure: Lure, units: Units) {
  const { account } = await renderWithAccount(<PlanStack initialRouteName="LureLibrary" />, {
    catalog: buildCatalog({ lures: [lure] }),
    isOnline: false,
  });
  await act(() => setUnits(account, units));
  await pressButton(lure.name);
}

test.each([
  ['imperial', ['3.5 in paddle tail', '7 ft medium-heavy', '17 lb fluorocarbon']],
  ['metric', ['9 cm paddle tail', '2.13 m medium-heavy', '7.5 kg fluorocarbon']],
] as const)('the trailer, rod and line are in %s units', async (units, expectedTexts) => {
  await openLureOffline(buildLure(), units);

  for (const text of expectedTexts) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a stored catalog without metricTackle shows its imperial gear', async () => {
  await openLureOffline(buildLure({ metricTackle: undefined }), 'metric');

  expect(await screen.findByText('7 ft medium-heavy')).toBeOnTheScreen();
});
