import { screen } from '@testing-library/react-native';

import { buildLakeRecord, buildPlan } from '../../../test/builders';
import { PROGRESSION } from '../../../test/planProgression';
import { renderWithAccount } from '../../../test/renderWithAccount';
import { NextStepCard } from './NextStepCard';

const lake = buildLakeRecord();

test('shows the current lure and the next one', async () => {
  await renderWithAccount(<NextStepCard lake={lake} />, {
    plans: [buildPlan({ lakeId: lake.id, progression: PROGRESSION })],
  });

  expect(await screen.findByText('Now: Spinnerbait')).toBeVisible();
  expect(screen.getByText('Next: Flipping jig at 11:45 AM')).toBeVisible();
});

test('ignores the plan of another day', async () => {
  await renderWithAccount(<NextStepCard lake={lake} />, {
    plans: [buildPlan({ lakeId: lake.id, date: '2026-04-09' })],
  });

  expect(await screen.findByText('Plan today')).toBeVisible();
});
