import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { BottomSheet } from './BottomSheet';

function getNativeModal() {
  return screen.container.queryAll((element) => element.type === 'Modal')[0];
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

  expect(getNativeModal()?.props.onDismiss).toBe(Platform.OS === 'ios' ? onHidden : undefined);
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
