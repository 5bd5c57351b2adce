import { openLogCatch, saveCatch } from './support/catches';
import { expect, test } from './support/fixtures';
import { saveLakeAtOwnPosition } from './support/lakes';
import { openTab, signIn } from './support/navigation';
import { generatePlan } from './support/plan';
import { createEmail, ServerAccount } from './support/ServerAccount';

test('a new user adds a lake, generates a plan and logs a catch that reaches the server', async ({
  page,
}) => {
  const email = createEmail();
  await signIn(page, email);

  await saveLakeAtOwnPosition(page);
  await openTab(page, 'Plan');
  const plan = await generatePlan(page);
  await openTab(page, 'Map');
  await openLogCatch(page);
  await saveCatch(page);

  const account = await ServerAccount.signIn(email);
  expect(plan.status).toBe('ready');
  await expect.poll(() => account.listCatches()).toMatchObject([{ lakeId: plan.lakeId }]);
});
