import { screen } from '@testing-library/react-native';

import { buildLakeRecord } from '../../../test/builders';
import { renderWithAccount } from '../../../test/renderWithAccount';
import { UnsyncedItemRow } from './UnsyncedItemRow';

test('a lake edit that was refused after a downgrade names the lake as the cause', async () => {
  const lake = buildLakeRecord();
  const item = { id: lake.id, type: 'lake', lake, errorCode: 'pro_required' };

  await renderWithAccount(<UnsyncedItemRow item={item} onPress={jest.fn()} />);

  expect(screen.getByText('Your changes to this lake need Pro.')).toBeOnTheScreen();
});
