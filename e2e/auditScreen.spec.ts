import { expect, test } from '@playwright/test';

import { auditScreen } from './support/auditScreen';

const FULL_SIZE = 'width: 48px; height: 48px';

const CASES = [
  {
    title: 'a control without a name',
    html: `<button style="${FULL_SIZE}"><i aria-hidden="true">x</i></button>`,
    expected: /^control has no accessible name/,
  },
  {
    title: 'a small control',
    html: '<div role="tab" style="width: 48px; height: 47px">Map</div>',
    expected: /^control "Map" is 48x47 pt$/,
  },
  { title: 'small text', html: '<p style="font-size: 11px">5 lb</p>', expected: /is 11 px$/ },
  { title: 'an enum value', html: '<p>pre_spawn</p>', expected: /^enum value/ },
  { title: 'a UUID', html: '<p>257803b4-e1ca-489f-aeeb-d74cd997f915</p>', expected: /^UUID/ },
  { title: 'NaN', html: '<p>NaN lb</p>', expected: /^unformatted value/ },
];

for (const { title, html, expected } of CASES) {
  test(`the screen audit reports ${title}`, async ({ page }) => {
    await page.setContent(html);

    expect(await auditScreen(page)).toEqual([expect.stringMatching(expected)]);
  });
}
