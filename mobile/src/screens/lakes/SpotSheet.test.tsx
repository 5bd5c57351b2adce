import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithAccount } from '../../../test/renderWithAccount';
import { SpotSheet } from './SpotSheet';

test('reports denied location inside the sheet', async () => {
  const { device } = await renderWithAccount(
    <SpotSheet
      spot={undefined}
      otherSpots={[]}
      lakeCenter={{ lat: 32.83, lng: -95.57 }}
      onSave={jest.fn()}
      onRemove={jest.fn()}
      onHidden={jest.fn()}
    />,
  );
  device.location.permission = 'denied';

  await fireEvent.press(screen.getByRole('button', { name: 'Go to my location' }));

  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
