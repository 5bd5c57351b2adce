import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { openTilesetCopy } from '../../../test/openTilesetCopy';
import { renderWithAccount } from '../../../test/renderWithAccount';
import { createTestDatabases } from '../../../test/standIns/createTestDatabases';
import { useIsLakeUnmapped } from './useTileset';

const MILLE_LACS = { lat: 46.24, lng: -93.65 };
const KANSAS_POND = { lat: 38.5, lng: -101.5 };

const connection = openTilesetCopy();
afterAll(() => connection.close());

function UnmappedLakes() {
  const isLakeUnmapped = useIsLakeUnmapped(MILLE_LACS);
  const isPondUnmapped = useIsLakeUnmapped(KANSAS_POND);
  return <Text>{`lake: ${isLakeUnmapped}, pond: ${isPondUnmapped}`}</Text>;
}

test('only a lake that the tileset lacks is unmapped', async () => {
  const databases = { ...createTestDatabases(), openTileset: async () => connection };

  await renderWithAccount(<UnmappedLakes />, { device: { databases } });

  expect(await screen.findByText('lake: false, pond: true')).toBeOnTheScreen();
});
