import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { email, newPassword, phone } from './accounts/fields';
import * as fields from './fields';
import { describeProblem } from './problems';
import { validate } from './validate';

/** The parsed value, or each wrong field's English message. */
function read(schema, input) {
  const result = validate(schema, input, 'field');
  if (result.ok) return result.value;
  return Object.fromEntries(
    Object.entries(result.problems).map(([name, problem]) => [name, describeProblem(problem)]),
  );
}

describe('phone', () => {
  test.each([
    '13800138000',
    '+86 138-0013-8000',
    '008613800138000',
    '8613800138000',
    '１３８００１３８０００',
    '\u202A138 0013 8000\u202C',
  ])('reads %j as one number', (typed) => expect(read(phone, typed)).toBe('+8613800138000'));
  test.each(['16600138000', '19900138000'])('accepts the newer prefix of %s', (typed) =>
    expect(read(phone, typed)).toBe(`+86${typed}`),
  );
  test.each(['1380013800', '028 8512 3456', '+1 415 555 0100', 'call me'])('refuses %j', (typed) =>
    expect(read(phone, typed).field).toMatch(/mainland mobile/),
  );
});

test.each([' Lin@Example.COM ', 'ｌｉｎ＠example。com'])('reads the email %j', (typed) => {
  expect(read(email, typed)).toBe('lin@example.com');
});

test('counts a password in code points', () => {
  expect(read(newPassword, '🎹'.repeat(7))).toEqual({ field: 'Use at least 8 characters' });
  expect(read(newPassword, '🎹'.repeat(128))).toBe('🎹'.repeat(128));
  expect(read(newPassword, 'a'.repeat(129))).toEqual({ field: 'Use at most 128 characters' });
});

describe('salary', () => {
  const range = z.object({
    title: fields.line(60).optional(),
    salaryMin: fields.salary,
    salaryMax: fields.salary,
  });
  const job = fields.withSalaryRule(range, 'job');

  test.each([
    8000,
    '8,000',
    '8，000',
    '８０００',
    '¥8000',
    '￥ 8 000',
    '8000元',
    '8000元/月',
    '8k',
    '8K',
    '8千',
    '0.8万',
    '0。8w',
  ])('reads %j as 8000', (typed) => expect(read(fields.salary, typed)).toBe(8000));
  test.each([
    ['1.1万', 11_000],
    ['1万2', 12_000],
    ['1万2千', 12_000],
    ['8k5', 8500],
    ['12,000.00', 12_000],
  ])('reads %j as %i', (typed, figure) => expect(read(fields.salary, typed)).toBe(figure));
  test.each(['面议', '', '8-12k', '8,5', '-8000'])('asks for a figure in place of %j', (typed) => {
    expect(read(fields.salary, typed).field).toMatch(/figure is required/);
  });

  test.each([
    ['8', 9000, { salaryMin: 'Salary cannot be under 1,000 a month' }],
    [8000, 5000, { salaryMax: 'Max must be at least min' }],
    [8000, 500, { salaryMax: 'Max must be at least min' }],
    [8000, 24_001, { salaryMax: 'Max cannot be more than 3 times min' }],
    [100_000, 200_001, { salaryMax: 'Salary cannot be over 200,000 a month' }],
    [8000.5, 9000, { salaryMin: 'Enter a whole number' }],
  ])('refuses a job paying %j to %j', (salaryMin, salaryMax, messages) => {
    expect(read(job, { salaryMin, salaryMax })).toEqual(messages);
  });

  test('reports the range while another field is wrong', () => {
    expect(read(job, { title: '', salaryMin: 8000, salaryMax: 5000 })).toEqual({
      title: 'This is required',
      salaryMax: 'Max must be at least min',
    });
  });

  test("leaves the width of a seeker's range free", () => {
    const expected = { salaryMin: 1000, salaryMax: 200_000 };
    expect(read(fields.withSalaryRule(range, 'seeker'), expected)).toEqual(expected);
  });
});

test.each(['91350203m0001qkt19', '9135 0203 M000 1QKT 19', '９１３５０２０３Ｍ０００１ＱＫＴ１９'])(
  'reads the credit code %j',
  (typed) => {
    expect(read(fields.creditCode, typed)).toBe('91350203M0001QKT19');
  },
);

describe('text', () => {
  test('drops control characters and keeps newlines and tabs', () => {
    expect(read(fields.paragraphs(20), 'a\u0000b\r\nc\td\ud800')).toBe('ab\nc\td');
  });
  test('treats invisible text as empty', () => {
    expect(read(fields.line(20), ' \u200B\u0000')).toEqual({ field: 'This is required' });
  });
  test('counts code points', () => {
    expect(read(fields.line(2), '🎹🎻')).toBe('🎹🎻');
    expect(read(fields.line(2), '🎹🎻🎺')).toEqual({ field: 'Use at most 2 characters' });
  });
  test('gives the same result when parsed again', () => {
    const field = fields.paragraphs(1000, { allowEmpty: true });
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (typed) => {
        const once = read(field, typed);
        expect(read(field, once)).toBe(once);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [' ３ ', 3],
  [3, 3],
  ['', { field: 'This is required' }],
  ['3.5', { field: 'Enter a whole number' }],
  [11, { field: 'Must be at most 10' }],
])('reads %j as a whole number', (typed, expected) =>
  expect(read(fields.wholeNumber(0, 10), typed)).toEqual(expected),
);

describe('city', () => {
  test.each([
    ['成都', '510100'],
    ['成都市', '510100'],
    ['Chengdu', '510100'],
    [' CHENG DU ', '510100'],
    ['510100', '510100'],
    ['北京', '110100'],
    ['Xi’an', '610100'],
    ['Changdu', '540300'],
    ['大理', '532900'],
    ['Harbin', '230100'],
    ['lvliang', '141100'],
  ])('reads %j as %s', (typed, code) => expect(read(fields.city, typed)).toBe(code));
  test('names both cities called Suzhou', () =>
    expect(read(fields.city, 'Suzhou').field).toMatch(/苏州.*宿州/));
  test.each(['县', '省直辖县', '419000', 'Paris'])('refuses %j', (typed) =>
    expect(read(fields.city, typed).field).toMatch(/No such city/),
  );
});
