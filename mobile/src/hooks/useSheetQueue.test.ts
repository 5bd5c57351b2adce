import { act, renderHook } from '@testing-library/react-native';

import { DISMISSAL_TIMEOUT_MS, useSheetQueue } from './useSheetQueue';

async function openSheet() {
  const onClose = jest.fn();
  const { result, rerender, unmount } = await renderHook(
    (isVisible: boolean) => useSheetQueue(isVisible, onClose),
    { initialProps: true },
  );
  return { result, setIsVisible: rerender, unmount, onClose };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a blocked sheet asks the open sheet to close', async () => {
  const first = await openSheet();

  await openSheet();

  expect(first.onClose).toHaveBeenCalledTimes(1);
});

test('a closing sheet is not asked to close again', async () => {
  const first = await openSheet();
  await first.setIsVisible(false);

  await openSheet();

  expect(first.onClose).not.toHaveBeenCalled();
});

test('a sheet that stays open blocks the next beyond the timeout', async () => {
  await openSheet();
  const second = await openSheet();

  await act(() => jest.advanceTimersByTime(DISMISSAL_TIMEOUT_MS));

  expect(second.result.current.canPresent).toBe(false);
});

test('a closed sheet that reports no dismissal unblocks the next at the timeout', async () => {
  const first = await openSheet();
  const second = await openSheet();
  await first.setIsVisible(false);

  await act(() => jest.advanceTimersByTime(DISMISSAL_TIMEOUT_MS));

  expect(second.result.current.canPresent).toBe(true);
});

test('an unmounted sheet unblocks the next', async () => {
  const first = await openSheet();
  const second = await openSheet();

  await first.unmount();

  expect(second.result.current.canPresent).toBe(true);
});

test('a sheet that closes while blocked leaves the queue', async () => {
  const first = await openSheet();
  const second = await openSheet();
  await second.setIsVisible(false);
  await first.unmount();

  const third = await openSheet();

  expect(third.result.current.canPresent).toBe(true);
});

test('a sheet that reopens during its dismissal stays ahead of the next', async () => {
  const first = await openSheet();
  await openSheet();
  await first.setIsVisible(false);
  await first.setIsVisible(true);

  await act(() => first.result.current.reportDismissal());

  expect(first.result.current.canPresent).toBe(true);
});
