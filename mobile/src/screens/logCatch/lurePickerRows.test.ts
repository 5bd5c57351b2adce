import { buildCatalog } from '../../../test/builders';
import { listLurePickerRows } from './lurePickerRows';

function listLabels(
  query: string,
  recentLureIds: string[],
  confidenceLureIds: string[],
  plannedLureIds: string[] = [],
) {
  const rows = listLurePickerRows(
    buildCatalog().lures,
    query,
    recentLureIds,
    confidenceLureIds,
    plannedLureIds,
  );
  return rows.map((row) => (row.type === 'heading' ? row.title : row.lure.id));
}

test('lists recent lures, then confidence baits, then the rest, each once', () => {
  expect(listLabels('', ['spinnerbait'], ['ned_rig', 'spinnerbait'])).toEqual([
    'Recent',
    'spinnerbait',
    'Confidence baits',
    'ned_rig',
    'More lures',
    'flipping_jig',
  ]);
});

test('omits a recent lure that the catalog lacks', () => {
  expect(listLabels('', ['retired_lure'], [])).not.toContain('Recent');
});

test('lists only the matches of a search', () => {
  expect(listLabels('ned', ['spinnerbait'], [])).toEqual(['ned_rig']);
});

test('lists the plan’s lures once each, in the plan’s order', () => {
  expect(listLabels('', [], [], ['spinnerbait', 'ned_rig', 'spinnerbait'])).toEqual([
    'In your plan',
    'spinnerbait',
    'ned_rig',
    'More lures',
    'flipping_jig',
  ]);
});
