import { deleteLake, saveLake, setActiveLake } from '@/stores/lakeActions';
import { generatePlan } from '@/stores/planActions';

import { buildLakeInput } from '../../mobile/test/builders';
import { TestPhone } from './support/TestPhone';
import { setUpTestServer } from './support/testServer';

const server = setUpTestServer();

async function addLake(phone, name) {
  const lake = buildLakeInput({ name });
  phone.device.clock.advanceTimeMs(1000);
  await saveLake(phone.account, lake);
  return lake;
}

describe('a second lake that a free user adds offline', () => {
  async function addCompetingLakes() {
    const otherPhone = await TestPhone.signIn(server);
    const phone = await TestPhone.signIn(server, { email: otherPhone.email });
    phone.setOnline(false);
    const acceptedLake = await addLake(otherPhone, 'Accepted');
    await addLake(phone, 'Refused');
    await otherPhone.syncAll();
    await phone.syncAll();
    return { phone, acceptedLake };
  }

  test('stays on the phone with lake_limit and is not active', async () => {
    const { phone } = await addCompetingLakes();

    expect(phone.snapshot.lakes).toMatchObject([
      { name: 'Accepted', isActive: true, syncState: 'synced' },
      { name: 'Refused', isActive: false, syncState: 'error', syncErrorCode: 'lake_limit' },
    ]);
  });

  test('syncs after an upgrade', async () => {
    const { phone } = await addCompetingLakes();

    await phone.upgradeToPro();
    await phone.account.sync.waitUntilIdle();

    expect(phone.snapshot.lakes).toMatchObject([{ syncState: 'synced' }, { syncState: 'synced' }]);
  });

  test('syncs after the first lake is deleted', async () => {
    const { phone, acceptedLake } = await addCompetingLakes();

    await deleteLake(phone.account, acceptedLake.id);
    await phone.account.sync.waitUntilIdle();

    expect(phone.snapshot.lakes).toMatchObject([
      { name: 'Refused', isActive: true, syncState: 'synced' },
    ]);
  });
});

test('a free user can replace their lake offline', async () => {
  const phone = await TestPhone.signIn(server);
  const oldLake = await addLake(phone, 'Old');
  await phone.syncAll();
  phone.setOnline(false);

  await deleteLake(phone.account, oldLake.id);
  await addLake(phone, 'New');
  await phone.syncAll();

  expect(phone.snapshot.lakes).toMatchObject([
    { name: 'New', isActive: true, syncState: 'synced' },
  ]);
});

test('a lake switch that the server refuses after a downgrade is undone', async () => {
  const phone = await TestPhone.signIn(server);
  await phone.upgradeToPro();
  const readOnlyLake = await addLake(phone, 'Read-only');
  const usableLake = await addLake(phone, 'Usable');
  await setActiveLake(phone.account, usableLake.id);
  await phone.syncAll();
  await server.executeSql(`UPDATE users SET pro_expires_at = 'yesterday' WHERE email = $1`, [
    phone.email,
  ]);

  await setActiveLake(phone.account, readOnlyLake.id);
  await phone.syncAll();

  expect(phone.snapshot.preferences.activeLakeId).toBe(usableLake.id);
});

test('plan generation first pushes a lake that has not synced', async () => {
  const phone = await TestPhone.signIn(server);
  phone.transport.selectFault = () => 'dropRequest';
  const lake = await addLake(phone, 'Unsynced');
  await phone.account.sync.waitUntilIdle();
  phone.transport.selectFault = () => undefined;

  const plan = await generatePlan(phone.account, { lakeId: lake.id, useConfidence: false });

  expect(plan.status).toBe('ready');
});

test('retrying a plan whose response was lost costs one credit, even after a restart', async () => {
  const phone = await TestPhone.signIn(server);
  const lake = await addLake(phone, 'Guntersville');
  const input = { lakeId: lake.id, useConfidence: false };
  phone.transport.selectFault = (route) => (route === 'POST /plans' ? 'loseResponse' : undefined);
  await expect(generatePlan(phone.account, input)).rejects.toThrow();
  phone.transport.selectFault = () => undefined;
  await phone.restartApp();

  await generatePlan(phone.account, input);

  expect(phone.snapshot.user.planCreditsUsed).toBe(1);
});
