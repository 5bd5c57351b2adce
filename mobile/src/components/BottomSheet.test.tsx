import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { BottomSheet } from './BottomSheet';

function listNativeModals() {
  return screen.container.queryAll((element) => element.type === 'Modal');
}

function listPresentedTitles() {
  return listNativeModals().map((modal) => modal.props['aria-label']);
}

test('calls onHidden once after closing', async () => {
  const props = { title: 'Lure', onClose: jest.fn(), onHidden: jest.fn() };
  await render(<BottomSheet {...props} isVisible />);

  await screen.rerender(<BottomSheet {...props} isVisible={false} />);

  await waitFor(() => expect(screen.queryByText('Lure')).toBeNull(), { timeout: 10_000 });
  expect(props.onHidden).toHaveBeenCalledTimes(1);
});

test('waits for the native dismissal only on iOS, which alone reports it', async () => {
  const onHidden = jest.fn();
  await render(<BottomSheet title="Lure" isVisible onClose={jest.fn()} onHidden={onHidden} />);

  await act(() => listNativeModals()[0]?.props.onDismiss?.());

  expect(onHidden).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test.each([
  ['Android back', 'onRequestClose'],
  ['the VoiceOver escape gesture', 'onAccessibilityEscape'],
])('calls onClose on %s', async (_description, handlerName) => {
  const onClose = jest.fn();
  await render(<BottomSheet title="Lure" isVisible onClose={onClose} />);
  const [target] = screen.container.queryAll((element) => handlerName in element.props);

  await fireEvent(target!, handlerName);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('presents a nested sheet over its parent', async () => {
  await render(
    <BottomSheet title="Log catch" isVisible onClose={jest.fn()}>
      <BottomSheet title="Lure" isVisible onClose={jest.fn()} />
    </BottomSheet>,
  );

  expect(listPresentedTitles()).toEqual(['Log catch', 'Lure']);
});

describe('sibling sheets', () => {
  function SiblingSheets({ visibleTitles }: { visibleTitles: string[] }) {
    return ['Sync', 'Log catch'].map((title) => (
      <BottomSheet
        key={title}
        title={title}
        isVisible={visibleTitles.includes(title)}
        onClose={jest.fn()}
      />
    ));
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('presents only the first of two that open together', async () => {
    await render(<SiblingSheets visibleTitles={['Sync', 'Log catch']} />);

    expect(listPresentedTitles()).toEqual(['Sync']);
  });

  test('does not present the second while the first is closing', async () => {
    await render(<SiblingSheets visibleTitles={['Sync']} />);

    await screen.rerender(<SiblingSheets visibleTitles={['Log catch']} />);

    expect(listPresentedTitles()).toEqual(['Sync']);
  });

  test('presents the second once the first is dismissed', async () => {
    await render(<SiblingSheets visibleTitles={['Sync']} />);

    await screen.rerender(<SiblingSheets visibleTitles={['Log catch']} />);

    await waitFor(() => expect(listPresentedTitles()).not.toContain('Sync'));
    expect(listPresentedTitles()).toEqual(['Log catch']);
  });
});
