import { act, render, screen, within } from '@testing-library/react-native';

import { BottomSheet } from './BottomSheet';
import { hideToast, showToast, ToastHost } from './ToastHost';

const TITLE = 'Lake saved';
const VISIBILITY_MS = 3500;

function SheetAndHost({ isSheetVisible }: { isSheetVisible: boolean }) {
  return (
    <>
      <BottomSheet title="Sync" isVisible={isSheetVisible} onClose={jest.fn()} />
      <ToastHost />
    </>
  );
}

async function renderToastOverSheet() {
  await render(<SheetAndHost isSheetVisible />);
  await act(() => showToast({ title: TITLE }));
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows a toast inside the modal of an open sheet', async () => {
  await renderToastOverSheet();

  const [modal] = screen.container.queryAll((element) => element.type === 'Modal');
  expect(within(modal!).getByText(TITLE)).toBeOnTheScreen();
});

test('keeps a toast until its original expiry when its sheet closes', async () => {
  await renderToastOverSheet();
  await advanceTime(1000);

  await screen.rerender(<SheetAndHost isSheetVisible={false} />);

  await advanceTime(VISIBILITY_MS - 1000 - 1);
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('does not show a hidden toast again when its sheet closes', async () => {
  await renderToastOverSheet();
  await act(hideToast);

  await screen.rerender(<SheetAndHost isSheetVisible={false} />);

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('dismisses a toast when a sheet opens', async () => {
  await render(<SheetAndHost isSheetVisible={false} />);
  await act(() => showToast({ title: TITLE }));

  await screen.rerender(<SheetAndHost isSheetVisible />);

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});
