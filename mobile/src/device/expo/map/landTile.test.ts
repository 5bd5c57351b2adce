import { File } from 'expo-file-system';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';

import { getLandTileUri } from './landTile';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

test.each([LIGHT_THEME.map.land, DARK_THEME.map.land])('writes a PNG tile of %s', async (color) => {
  const bytes = await new File(getLandTileUri(color)).bytes();

  expect([...bytes.slice(0, 4)]).toEqual(PNG_SIGNATURE);
});

test('names the script to run for a color without a tile', () => {
  expect(() => getLandTileUri('#123456')).toThrow('npm run build-tiles');
});
