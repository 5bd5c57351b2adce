import { screen } from '@testing-library/react-native';

import { buildLakeInput, buildPlan } from '../../../../test/builders';
import { PlanStack } from '../../../../test/PlanStack';
import { renderWithAccount } from '../../../../test/renderWithAccount';

test('does not link to a lure that the catalog lacks', async () => {
  const lake = buildLakeInput();
  const plan = buildPlan({ lakeId: lake.id });

  await renderWithAccount(<PlanStack />, {
    lakes: [lake],
    plans: [{ ...plan, primary: { ...plan.primary!, lureId: 'discontinued_lure' } }],
    isOnline: false,
  });

  expect(await screen.findByText('Other lure')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'More about this lure' })).toBeNull();
});
