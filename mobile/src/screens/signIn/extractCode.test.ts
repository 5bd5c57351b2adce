import { extractCode } from './extractCode';

test.each(['482917', ' 482 917\n', '482-917', 'Your code is 482917. It expires in 10 minutes.'])(
  'pasted %j yields the code',
  (text) => {
    expect(extractCode(text, '')).toBe('482917');
  },
);

test('a digit typed after a complete code starts a new code', () => {
  expect(extractCode('4829173', '482917')).toBe('3');
});

test('a deleted digit shortens a complete code', () => {
  expect(extractCode('48291', '482917')).toBe('48291');
});
