import { errors } from '@art-jobs/contract/errors';
import { problemMessages } from '@art-jobs/contract/problems';
import { textsIn, zhErrors } from '.';
import { zhProblems } from './problems';

const errorMessages = Object.fromEntries(
  Object.entries(errors).map(([code, { message }]) => [code, message]),
);

function flatten(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [[prefix + key, text] as [string, string]]
      : flatten(text, `${prefix}${key}.`),
  );
}

const slotsOf = (text: string): string[] => text.match(/\{\{\w+\}\}/g) ?? [];
const hasWords = (text: string) => /[a-z]{4}/.test(text.replace(/\{\{\w+\}\}/g, ''));

test.each([
  ['text', textsIn('en'), textsIn('zh')],
  ['refusal', errorMessages, zhErrors],
  ['field problem', problemMessages, zhProblems],
])('every %s is in Chinese too, with no slot that stays unfilled', (_kind, english, chinese) => {
  const translations = new Map(flatten(chinese));
  const faulty = flatten(english).filter(([key, text]) => {
    const translation = translations.get(key);
    if (translation === undefined) return true;
    if (hasWords(translation) && !/\p{Script=Han}/u.test(translation)) return true;
    return slotsOf(translation).some((slot) => slot !== '{{count}}' && !text.includes(slot));
  });
  expect(faulty.map(([key]) => key)).toEqual([]);
});
