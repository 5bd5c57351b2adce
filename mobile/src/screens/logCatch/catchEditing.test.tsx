import { act, fireEvent, screen } from '@testing-library/react-native';

import { editCatch } from '@/hooks/catchLogging';

import { buildCatchInput } from '../../../test/builders';
import { listSavedCatches } from '../../../test/catchLoggingFixtures';
import { launchOnLake, saveOpenDraft, TEST_LAKE } from '../../../test/renderCatchLogging';
import { TEST_TIME } from '../../../test/standIns/createTestSystem';

async function editWeight(account, catchId, weightText) {
  await act(() => editCatch(account, catchId));
  await fireEvent.changeText(await screen.findByLabelText('Weight'), weightText);
}

describe('an edit during which another device changes the catch', () => {
  async function saveWeightAfterPull(remoteChanges) {
    const record = buildCatchInput({ caughtAt: '2026-04-10T13:00:00Z' });
    const { account, server } = await launchOnLake({ catches: [record], isOnline: true });
    await editWeight(account, record.id, '3');
    server.queuedPages.push({ catches: [{ ...record, ...remoteChanges, updatedAt: TEST_TIME }] });
    await act(() => account.sync.syncNow());
    await saveOpenDraft();
    await act(() => account.sync.waitUntilIdle());
    return listSavedCatches(account);
  }

  test('keeps the other device’s changes to other fields', async () => {
    const remoteChanges = { notes: 'Under the dock', lureId: 'ned_rig', lat: 34.5 };
    expect(await saveWeightAfterPull(remoteChanges)).toMatchObject([
      { ...remoteChanges, weightLb: 3 },
    ]);
  });

  test('wins for a field that both changed', async () => {
    expect(await saveWeightAfterPull({ weightLb: 5 })).toMatchObject([{ weightLb: 3 }]);
  });
});

describe('an edit of the sixth bass of a trip', () => {
  async function correctWeight(originalWeightLb, weightText) {
    const catches = [originalWeightLb, 2.1, 2.45, 3, 3.2, 4.05].map((weightLb) =>
      buildCatchInput({ weightLb, lakeId: TEST_LAKE.id }),
    );
    const { account } = await launchOnLake({ catches });
    await editWeight(account, catches[0].id, weightText);
    await saveOpenDraft();
  }

  test.each([undefined, 1.9])('reports a cull when its weight rises from %s', async (weightLb) => {
    await correctWeight(weightLb, '2.6');
    expect(screen.getByText(/Replaces your 2\.10 lb/)).toBeOnTheScreen();
  });

  test('reports no cull when it was already in the best five', async () => {
    await correctWeight(2.55, '2.6');
    expect(screen.queryByText(/Replaces your/)).not.toBeOnTheScreen();
  });
});
