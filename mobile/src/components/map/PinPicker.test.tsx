import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithAccount } from '../../../test/renderWithAccount';
import { layOutMaps, moveTestCamera } from '../../../test/mapEvents';
import { PinPicker } from './PinPicker';

const POSITION = { lat: 34.42, lng: -86.26 };
const NUDGED_POSITION = { lat: 34.421, lng: -86.26 };

async function renderPicker() {
  const onChange = jest.fn();
  await renderWithAccount(<PinPicker position={POSITION} onChange={onChange} />);
  await layOutMaps();
  return onChange;
}

test('a drag moves the pin', async () => {
  const onChange = await renderPicker();

  await moveTestCamera({ center: NUDGED_POSITION, zoom: 14 });

  expect(onChange).toHaveBeenCalledWith(NUDGED_POSITION);
});

test('a camera change without a gesture leaves the pin alone', async () => {
  const onChange = await renderPicker();

  await moveTestCamera({ center: NUDGED_POSITION, zoom: 14 }, { isGesture: false });

  expect(onChange).not.toHaveBeenCalled();
});

test('rounding by the map does not replace a GPS position', async () => {
  const onChange = await renderPicker();

  await moveTestCamera({ center: { lat: 34.42001, lng: -86.26001 }, zoom: 14 });

  expect(onChange).not.toHaveBeenCalled();
});

test('a zoom button leaves the pin alone', async () => {
  const onChange = await renderPicker();

  await fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));

  expect(onChange).not.toHaveBeenCalled();
});
