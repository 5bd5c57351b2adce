import { act, fireEvent, screen } from '@testing-library/react-native';

import type { PlanRequest } from '@/types/api';
import { MINUTE_MS } from '@/utils/time';

import { buildLakeInput, buildPlan } from '../../../../test/builders';
import { createErrorResponse } from '../../../../test/fakeServer';
import { pressButton, pressControl } from '../../../../test/interactions';
import { PlanStack } from '../../../../test/PlanStack';
import { renderWithAccount } from '../../../../test/renderWithAccount';
import type { TestAccountOptions } from '../../../../test/testAccount';

const lake = buildLakeInput();

async function renderPlanScreen(options: TestAccountOptions = {}) {
  const { server, ...app } = await renderWithAccount(<PlanStack />, { lakes: [lake], ...options });
  const requests: PlanRequest[] = [];
  server.setRoute('POST /plans', async (request) => {
    const body = (await request.json()) as PlanRequest;
    requests.push(body);
    return Response.json(buildPlan({ lakeId: lake.id, date: body.date }));
  });
  return { ...app, server, requests };
}

async function generatePlan() {
  await pressButton(/Generate plan/);
  await screen.findByText('PRIMARY');
}

async function enterWaterTemp(text: string) {
  await pressButton(/Water temp and clarity/);
  await fireEvent.changeText(await screen.findByLabelText('Water temperature'), text);
  await pressButton('Done');
}

test('requests the selected day with its sun times', async () => {
  const { requests } = await renderPlanScreen();

  await pressControl('radio', 'Thu 16');
  await generatePlan();

  expect(requests).toMatchObject([
    { date: '2026-04-16', sunTimes: { sunrise: expect.stringContaining('2026-04-16T11:') } },
  ]);
});

test('offers to plan tomorrow after sunset', async () => {
  const { device, requests } = await renderPlanScreen();
  device.clock.setTimeMs(Date.parse('2026-04-10T21:00:00-05:00'));
  await act(() => device.lifecycle.setForeground(true));

  await pressButton('Plan tomorrow');
  await generatePlan();

  expect(requests).toMatchObject([{ date: '2026-04-11' }]);
});

test('sends a Fahrenheit reading in Celsius', async () => {
  const { requests } = await renderPlanScreen();

  await enterWaterTemp('59');
  await screen.findByText('59°');
  await generatePlan();

  expect(requests[0]?.waterConditions).toEqual({ waterTempC: 15 });
});

test('does not carry a water reading to another day', async () => {
  const { requests } = await renderPlanScreen();
  await enterWaterTemp('59');
  await screen.findByText('59°');

  await pressControl('radio', 'Sat 11');
  await generatePlan();

  expect(requests[0]?.waterConditions).toEqual({});
});

test('refuses a water temperature that is out of range', async () => {
  await renderPlanScreen();

  await enterWaterTemp('590');

  expect(await screen.findByText(/113/)).toBeOnTheScreen();
});

test('disables the confidence toggle with a hint when no bait is marked', async () => {
  await renderPlanScreen();

  expect(await screen.findByRole('switch', { name: 'Use confidence baits' })).toBeDisabled();
  expect(screen.getByText('Star a bait in the Lure Library first')).toBeVisible();
});

test('shows no credit count to a Pro user', async () => {
  await renderPlanScreen({ isPro: true, user: { planCreditsUsed: 5 } });

  await generatePlan();

  expect(screen.queryByText(/of 5 left/)).toBeNull();
});

test('opens the Paywall when another device spent the last credit', async () => {
  const { server } = await renderPlanScreen({ user: { planCreditsUsed: 4 } });
  server.setRoute('POST /plans', () => createErrorResponse(402, 'plan_limit'));

  await pressButton('Generate plan, 1 of 5 left');

  expect(await screen.findByText('Paywall {"benefit":"plans"}')).toBeOnTheScreen();
});

test('says that plans need a connection when offline', async () => {
  await renderPlanScreen({ isOnline: false });

  expect(await screen.findByText('Plans need a connection')).toBeVisible();
});

test('says that plans need a connection when the request gets no response', async () => {
  const { server } = await renderPlanScreen();
  server.setRoute('POST /plans', () => Promise.reject(new TypeError('Network request failed')));

  await pressButton(/Generate plan/);

  expect(await screen.findByText('Plans need a connection')).toBeVisible();
});

test('stops saying that plans need a connection once a sync gets through', async () => {
  const { account, device, server } = await renderPlanScreen();
  server.setRoute('POST /plans', () => Promise.reject(new TypeError('Network request failed')));
  await pressButton(/Generate plan/);
  await screen.findByText('Plans need a connection');

  device.clock.advanceTimeMs(MINUTE_MS);
  await act(() => account.sync.syncNow());

  expect(screen.queryByText('Plans need a connection')).toBeNull();
});

test('keeps the stored plan when a new one fails', async () => {
  const { server } = await renderPlanScreen({ plans: [buildPlan({ lakeId: lake.id })] });
  server.setRoute('POST /plans', () => createErrorResponse(500, 'internal_error'));

  await pressButton(/Generate plan/);

  expect(await screen.findByText('Couldn’t make your plan')).toBeVisible();
  expect(screen.getByText('PRIMARY')).toBeVisible();
});
