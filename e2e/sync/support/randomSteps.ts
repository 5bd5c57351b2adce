import fc from 'fast-check';

import { ConnectionError } from '@/services/errors';
import { deleteCatch, saveCatch } from '@/stores/catchActions';
import { deleteLake, saveLake, setActiveLake } from '@/stores/lakeActions';
import { removeConfidenceBait, saveConfidenceBait, setUnits } from '@/stores/preferenceActions';
import type { CatchInput, LakeRecord, MediaAttachment } from '@/types/records';
import { DAY_MS } from '@/utils/time';

import { buildCatchInput, buildLakeInput } from '../../../mobile/test/builders';
import { pickPhoto } from '../../../mobile/test/testMedia';
import type { Fault } from './faultyTransport';
import type { TestPhone } from './TestPhone';
import type { TestServer } from './testServer';

/** What the anglers did, recorded independently of the code under test. */
interface History {
  startTimeMs: number;
  addedCatchIds: Set<string>;
  deletedCatchIds: Set<string>;
  photographedCatchIds: Set<string>;
}

interface StepContext {
  server: TestServer;
  phone: TestPhone;
  history: History;
  /** A random integer that selects the step's record and values. */
  randomValue: number;
}

interface Action {
  weight: number;
  runStep: (context: StepContext) => unknown;
}

const LURE_IDS = ['ned_rig', 'spinnerbait', 'jerkbait'];

function selectItem<Item>(items: Item[], randomValue: number): Item | undefined {
  return items[randomValue % items.length];
}

function selectLureId({ randomValue }: StepContext): string {
  return selectItem(LURE_IDS, randomValue) ?? '';
}

function ignoreConnectionError(error: unknown): void {
  if (!(error instanceof ConnectionError)) {
    throw error;
  }
}

/** Every sixth save attaches a photo, and every second moves the catch, which clears its weather. */
async function saveRandomCatch(context: StepContext, input: CatchInput): Promise<void> {
  const { phone, history, randomValue } = context;
  const addedMedia: MediaAttachment[] = [];
  if (randomValue % 6 === 0) {
    addedMedia.push(await pickPhoto(phone));
    history.photographedCatchIds.add(input.id);
  }
  const lat = randomValue % 2 === 0 ? input.lat : 34 + 1 / randomValue;
  const changes = { lat, lureId: selectLureId(context), notes: `version ${randomValue}` };
  await saveCatch(phone.account, { catch: { ...input, ...changes }, addedMedia });
}

function createCatchAction(
  weight: number,
  runStep: (context: StepContext, record: CatchInput) => Promise<void>,
): Action {
  return {
    weight,
    async runStep(context) {
      const catchId = selectItem([...context.history.addedCatchIds], context.randomValue);
      const record = catchId && (await context.phone.getCatch(catchId));
      return record && runStep(context, record);
    },
  };
}

function createLakeAction(
  weight: number,
  runStep: (context: StepContext, lake: LakeRecord) => Promise<void>,
): Action {
  return {
    weight,
    runStep(context) {
      const lake = selectItem(context.phone.snapshot.lakes, context.randomValue);
      return lake && runStep(context, lake);
    },
  };
}

const ACTIONS = {
  addCatch: {
    weight: 100,
    runStep(context) {
      const input = buildCatchInput();
      context.history.addedCatchIds.add(input.id);
      return saveRandomCatch(context, input);
    },
  },
  editCatch: createCatchAction(250, saveRandomCatch),
  deleteCatch: createCatchAction(40, ({ phone, history }, { id }) => {
    history.deletedCatchIds.add(id);
    return deleteCatch(phone.account, id);
  }),
  addLake: { weight: 30, runStep: ({ phone }) => saveLake(phone.account, buildLakeInput()) },
  renameLake: createLakeAction(30, ({ phone, randomValue }, lake) =>
    saveLake(phone.account, { ...lake, name: `Lake ${randomValue}` }),
  ),
  activateLake: createLakeAction(20, ({ phone }, { id }) => setActiveLake(phone.account, id)),
  deleteLake: createLakeAction(10, ({ phone }, { id }) => deleteLake(phone.account, id)),
  markBait: {
    weight: 20,
    runStep: (context) =>
      saveConfidenceBait(context.phone.account, { lureId: selectLureId(context) }),
  },
  unmarkBait: {
    weight: 20,
    runStep: (context) => removeConfidenceBait(context.phone.account, selectLureId(context)),
  },
  setUnits: {
    weight: 20,
    runStep: ({ phone, randomValue }) =>
      setUnits(phone.account, randomValue % 2 === 0 ? 'metric' : 'imperial'),
  },
  syncRecords: {
    weight: 250,
    runStep: ({ phone }) => phone.account.sync.syncNow().catch(ignoreConnectionError),
  },
  setConnectivity: {
    weight: 100,
    runStep: ({ phone, randomValue }) => phone.setOnline(randomValue % 3 > 0),
  },
  // Few distinct clock values make equal updatedAt values on different phones common.
  skewClock: {
    weight: 70,
    runStep: ({ phone, history, randomValue }) =>
      phone.device.clock.setTimeMs(
        history.startTimeMs + ((randomValue % 3) - 1) * DAY_MS + (randomValue % 5),
      ),
  },
  restartApp: { weight: 40, runStep: ({ phone }) => phone.restartApp() },
  restartServer: { weight: 2, runStep: ({ server }) => server.restartProcess() },
} satisfies Record<string, Action>;

interface Step {
  action: Action;
  phoneIndex: number;
  randomValue: number;
}

export function generateSteps(seed: number, stepCount: number, phoneCount: number): Step[] {
  const actions = Object.values<Action>(ACTIONS).map((action) => ({
    weight: action.weight,
    arbitrary: fc.constant(action),
  }));
  const step = fc.record({
    action: fc.oneof(...actions),
    phoneIndex: fc.nat(phoneCount - 1),
    randomValue: fc.nat(),
  });
  return fc.sample(step, { seed, numRuns: stepCount, unbiased: true });
}

/** Returns the faults of consecutive requests: a tenth are dropped, and a tenth lose the response. */
export function generateFaults(seed: number, requestCount: number): (Fault | undefined)[] {
  const faultsByDigit: Fault[] = ['dropRequest', 'loseResponse'];
  const digits = fc.sample(fc.nat(9), { seed, numRuns: requestCount, unbiased: true });
  return digits.map((digit) => faultsByDigit[digit]);
}
