import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Plan } from '@/types/api';

import { buildCatchInput, buildLakeInput, buildPlan } from '../../../test/builders';
import { pressButton, pressControl } from '../../../test/interactions';
import { PROGRESSION } from '../../../test/planProgression';
import { PlanStack } from '../../../test/PlanStack';
import { renderWithAccount } from '../../../test/renderWithAccount';
import type { TestAccountOptions } from '../../../test/testAccount';

const lake = buildLakeInput();

function renderStoredPlan(plan: Partial<Plan> = {}, options: TestAccountOptions = {}) {
  return renderWithAccount(<PlanStack />, {
    lakes: [lake],
    plans: [buildPlan({ lakeId: lake.id, ...plan })],
    isOnline: false,
    ...options,
  });
}

test('offers to add a lake when there is none', async () => {
  await renderWithAccount(<PlanStack />);

  expect(await screen.findByRole('button', { name: 'Add lake' })).toBeVisible();
});

test('says so when no forecast is stored', async () => {
  await renderStoredPlan();

  expect(await screen.findByText('No forecast yet')).toBeVisible();
});

test('shows the reason for the pivot only once it is expanded', async () => {
  await renderStoredPlan();
  const pivot = await screen.findByRole('button', { name: 'Pivot: Flipping jig' });
  expect(screen.queryByText(/hold tight to wood/)).toBeNull();

  await fireEvent.press(pivot);

  expect(screen.getByText(/hold tight to wood/)).toBeVisible();
});

test('shows hazards above the primary card and advice under it', async () => {
  await renderStoredPlan({
    notices: [
      { kind: 'regulation', text: 'Check local rules.' },
      { kind: 'thunder', text: 'Thunder from 3 PM.' },
    ],
  });

  const texts = await screen.findAllByText(/local rules|Thunder|PRIMARY/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'Thunder from 3 PM.',
    'PRIMARY',
    'Check local rules.',
  ]);
});

test('keeps a stored progression visible after a downgrade', async () => {
  await renderStoredPlan({ progression: PROGRESSION }, { isPro: false });

  expect(await screen.findAllByRole('listitem')).toHaveLength(4);
});

test('does not offer Pro to a Pro user whose plan has no progression', async () => {
  await renderStoredPlan({}, { isPro: true });

  expect(await screen.findByText(/made this plan before Pro/)).toBeVisible();
  expect(screen.queryByText('Unlock the whole day')).toBeNull();
});

test('counts only the bass of that lake and local day on a past plan', async () => {
  const lateEvening = { lakeId: lake.id, caughtAt: '2026-04-04T04:50:00Z' };
  const catches = [
    buildCatchInput(lateEvening),
    buildCatchInput({ ...lateEvening, species: 'crappie' }),
    buildCatchInput({ ...lateEvening, lakeId: undefined }),
    buildCatchInput({ ...lateEvening, caughtAt: '2026-04-04T05:10:00Z' }),
  ];

  await renderStoredPlan({ date: '2026-04-03' }, { catches });

  expect(await screen.findByText('1 bass')).toBeVisible();
});

test('opens the plan of a deleted lake', async () => {
  await renderStoredPlan({ lakeId: buildLakeInput().id, date: '2026-04-03' });

  await pressControl('checkbox', 'All waters');
  await fireEvent.press(await screen.findByText(/Deleted lake/));

  expect(await screen.findByText('Friday’s plan')).toBeOnTheScreen();
});

test('lists older plans on request', async () => {
  const plans = Array.from({ length: 8 }, () => buildPlan({ lakeId: lake.id, date: '2026-04-03' }));
  await renderStoredPlan({}, { plans });

  await pressButton('Show more plans');

  await waitFor(() => expect(screen.getAllByText('Fri, Apr 3')).toHaveLength(8));
});
