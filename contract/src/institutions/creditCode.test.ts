import { expect, test } from 'vitest';
import { hasValidCheckDigit } from './creditCode';

// The worked example of GB 32100-2015.
const EXAMPLE = '91350100M000100Y43';

test('passes the example of the standard, and no other last character', () => {
  const passing = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ']
    .map((last) => EXAMPLE.slice(0, 17) + last)
    .filter(hasValidCheckDigit);
  expect(passing).toEqual([EXAMPLE]);
});

test('notices a slip in any one place', () => {
  for (let place = 0; place < 18; place += 1) {
    expect(hasValidCheckDigit([...EXAMPLE].with(place, '7').join(''))).toBe(false);
  }
});

test('flags a letter that codes do not use, and a code of another length', () => {
  expect(hasValidCheckDigit(EXAMPLE.replace('0', 'O'))).toBe(false);
  expect(hasValidCheckDigit('0'.repeat(17))).toBe(false);
});
