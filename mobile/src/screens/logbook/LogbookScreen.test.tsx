import { act, fireEvent, screen } from '@testing-library/react-native';

import { saveCatch } from '@/stores/catchActions';

import { buildCatchInput, buildLakeInput, buildPlan, buildWeather } from '../../../test/builders';
import { pressButton, pressControl } from '../../../test/interactions';
import { LogbookStack } from '../../../test/LogbookStack';
import { renderWithAccount } from '../../../test/renderWithAccount';

const LAKES = [buildLakeInput(), buildLakeInput({ name: 'Wheeler Lake' })];
const lakeId = LAKES[0].id;
const CATCHES = [
  buildCatchInput({
    lakeId,
    caughtAt: '2026-04-10T12:00:00Z',
    weightLb: 4.5,
    weather: buildWeather({ airTempC: 10 }),
  }),
  buildCatchInput({
    lakeId,
    weightLb: 2,
    species: 'spotted',
    lureId: 'ned_rig',
    weather: buildWeather({ airTempC: 20 }),
  }),
];

function renderLogbook(options, stackProps) {
  return renderWithAccount(<LogbookStack {...stackProps} />, {
    lakes: LAKES,
    catches: CATCHES,
    isOnline: false,
    ...options,
  });
}

describe('Logbook', () => {
  test('invites a first catch when there are no records', async () => {
    await renderLogbook({ catches: [] });

    expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
  });

  test('says "No matches" for a search that finds nothing', async () => {
    await renderLogbook();

    await fireEvent.changeText(await screen.findByLabelText('Search catches'), 'muskie');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  test('narrows the trips with a chip', async () => {
    await renderLogbook();

    await pressControl('radio', 'Spotted');

    expect(await screen.findByText('1 bass · 2 lb · Lake Guntersville')).toBeOnTheScreen();
  });

  test('shows another lake without making it the active one', async () => {
    const { account } = await renderLogbook();

    await pressButton('Logbook lake: All waters');
    await pressControl('radio', 'Wheeler Lake');

    expect(await screen.findByText('No catches on this lake')).toBeOnTheScreen();
    expect(account.snapshot.getState().preferences.activeLakeId).toBe(lakeId);
  });

  test('shows a catch that is saved while it is open', async () => {
    const { account } = await renderLogbook();

    await act(() => saveCatch(account, { catch: buildCatchInput({ lakeId, weightLb: 6 }) }));

    expect(
      await screen.findByRole('button', {
        name: 'Largemouth, 6 lb, Spinnerbait, 9:00 AM, To sync',
      }),
    ).toBeOnTheScreen();
  });

  test('recovers from a failed read with Retry', async () => {
    const { account } = await renderLogbook();
    await screen.findByLabelText('Search catches');
    jest.spyOn(account.database, 'getRows').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressControl('radio', 'Spotted');

    await pressButton('Retry');

    expect(await screen.findByText(/^1 bass/)).toBeOnTheScreen();
  });

  test('shares no GPX file when no catch has a pin', async () => {
    const { device } = await renderLogbook({
      catches: [buildCatchInput({ positionSource: 'lake_center' })],
    });

    await pressButton('Import and export');
    await pressButton('Export waypoints (GPX)');

    expect(await screen.findByText(/there are no waypoints/)).toBeOnTheScreen();
    expect(device.documents.sharedDocuments).toEqual([]);
  });
});

describe('Trip', () => {
  test('sets the day’s plan beside what caught fish', async () => {
    await renderLogbook({ plans: [buildPlan({ lakeId })] });

    await pressButton(/^Trip: Today/);

    expect(await screen.findByLabelText('Plan and results')).toHaveTextContent(
      /1 of 2 fish on plan lures.*SpinnerbaitPrimary1 fish · 4 lb 8 oz.*Flipping jigPivotNo fish.*Ned rigYour call1 fish/,
    );
  });

  test('gives the range of the trip’s weather', async () => {
    await renderLogbook();

    await pressButton(/^Trip: Today/);

    expect(await screen.findByText('50–68°')).toBeOnTheScreen();
  });

  test('has no map when no catch has a pin', async () => {
    await renderLogbook({ catches: [buildCatchInput({ positionSource: 'lake_center' })] });

    await pressButton(/^Trip: Today/);

    await screen.findByText('Timeline');
    expect(screen.queryByLabelText('Catch map')).toBeNull();
  });
});

describe('CatchList', () => {
  function renderCatchList(filter) {
    return renderLogbook(
      {},
      { initialRouteName: 'CatchList', catchListParams: { title: 'Lure', filter } },
    );
  }

  test('lists only the catches that match its filter', async () => {
    await renderCatchList({ lureId: 'ned_rig' });

    const rows = await screen.findAllByRole('button', { name: /Apr 10, 2026/ });

    expect(rows).toEqual([screen.getByRole('button', { name: /^Spotted, 2 lb, Ned rig/ })]);
  });

  test('shows nothing rather than everything without a match', async () => {
    await renderCatchList({ season: 'winter' });

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});
