import { listPlans } from '@/database/repositories/planRepository';
import { ConnectionError } from '@/services/errors';

import { buildPlan } from '../../test/builders';
import { openTestAccount } from '../../test/testAccount';
import { generatePlan } from './planActions';

const INPUT = { lakeId: 'lake', useConfidence: false };

async function openPlanAccount(status) {
  const app = await openTestAccount();
  app.server.setRoute('POST /plans', async (request) => {
    const { id } = await request.json();
    return Response.json(buildPlan({ id, status }));
  });
  return app;
}

test('the same input after a success makes a new plan', async () => {
  const { account } = await openPlanAccount('ready');

  await generatePlan(account, INPUT);
  await generatePlan(account, INPUT);

  expect(await listPlans(account.database, {}, 10)).toHaveLength(2);
});

test('a failed plan is not stored', async () => {
  const { account } = await openPlanAccount('failed');

  await generatePlan(account, INPUT);

  expect(await listPlans(account.database, {}, 10)).toEqual([]);
});

test('generation fails with a ConnectionError offline', async () => {
  const { account } = await openTestAccount({ isOnline: false });

  await expect(generatePlan(account, INPUT)).rejects.toBeInstanceOf(ConnectionError);
});
