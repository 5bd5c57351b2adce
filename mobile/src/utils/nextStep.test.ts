import { buildPlan } from '../../test/builders';
import { PROGRESSION } from '../../test/planProgression';
import { getNextStep } from './nextStep';

const plan = buildPlan({ progression: PROGRESSION });
const getTimeMs = (localTime: string) => Date.parse(`2026-04-10T${localTime}:00-05:00`);

test('announces the first block before sunrise', () => {
  expect(getNextStep(plan, getTimeMs('05:00'))?.startTime).toBe(PROGRESSION[0]?.startTime);
});

test('the next change skips blocks that keep the same lure', () => {
  expect(getNextStep(plan, getTimeMs('07:00'))?.change).toEqual({
    card: plan.pivot,
    startTime: PROGRESSION[2]?.startTime,
  });
});

test('a boundary belongs to the block that it starts', () => {
  expect(getNextStep(plan, getTimeMs('11:45'))).toMatchObject({
    card: plan.pivot,
    startTime: undefined,
  });
});

test('a plan without a progression gives the primary card on the best target', () => {
  expect(getNextStep(buildPlan(), getTimeMs('12:00'))).toEqual({
    card: plan.primary,
    target: 'Outside grass edges, 4–6 ft',
  });
});
