import { readdirSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { buildCatalog, buildLure } from '../../../test/builders';
import { renderWithAccount } from '../../../test/renderWithAccount';
import { LureArtwork } from './LureArtwork';

const LURE_DIRECTORY = path.join(__dirname, '../../../../server/internal/catalog/data/lures');
const LURE_IDS = readdirSync(LURE_DIRECTORY).map((fileName) => path.parse(fileName).name);
const WHITE_PRIMARY = String(processColor('#F8FAFC'));
const BLACK_AND_BLUE_PRIMARY = String(processColor('#111827'));

async function renderToJson(lureId: string, color: string) {
  const catalog = buildCatalog({ lures: LURE_IDS.map((id) => buildLure({ id })) });
  await renderWithAccount(<LureArtwork lureId={lureId} color={color} width={240} />, { catalog });
  return JSON.stringify(screen.toJSON());
}

test.each(LURE_IDS)('draws %s in the named color', async (lureId) => {
  expect(await renderToJson(lureId, 'Black and blue')).toContain(BLACK_AND_BLUE_PRIMARY);
});

test('draws an unknown color as the first color of the lure', async () => {
  expect(await renderToJson('ned_rig', 'Motor oil')).toContain(WHITE_PRIMARY);
});

test('draws an unknown lure without a palette', async () => {
  const json = await renderToJson('cane_pole', 'Black and blue');

  expect(json).toContain('RNSVGPath');
  expect(json).not.toContain(BLACK_AND_BLUE_PRIMARY);
});
