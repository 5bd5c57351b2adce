import { buildCatchInput, buildPlan } from '../../../test/builders';
import { listLureResults } from './tripSummary';

test('a lure from “Conditions changed?” counts as a plan lure', () => {
  const plan = buildPlan({ adjustments: [{ trigger: 'no_bites', card: { lureId: 'ned_rig' } }] });

  const results = listLureResults([buildCatchInput({ lureId: 'ned_rig' })], plan);

  expect(results.at(-1)).toMatchObject({ lureId: 'ned_rig', planRole: 'adjustment' });
});
