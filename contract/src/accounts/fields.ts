import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { limits } from '../limits';
import { codePointLength, compact } from '../typed';
import { addProblem } from '../validate';

const mainlandMobile = /^\+861[3-9]\d{9}$/;

/** Stored in E.164, so that every spelling reaches one account. */
export const phone = z
  .string()
  .min(1)
  .transform((typed, context) => {
    const number = parsePhoneNumberFromString(compact(typed), {
      defaultCountry: 'CN',
      extract: false,
    })?.number;
    return number && mainlandMobile.test(number)
      ? String(number)
      : addProblem(context, { code: 'phone' });
  });

export const email = z
  .string()
  .min(1)
  .max(254)
  .transform((typed, context) => {
    // A Chinese input method types 。 for the full stop.
    const address = compact(typed).replaceAll('。', '.').toLowerCase();
    return z.regexes.email.test(address) ? address : addProblem(context, { code: 'email' });
  });

export const oneTimeCode = z.string().transform((typed, context) => {
  const code = compact(typed);
  return /^\d{6}$/.test(code) ? code : addProblem(context, { code: 'oneTimeCode' });
});

export const newPassword = z.string().transform((password, context) => {
  const { min, max } = limits.password;
  const length = codePointLength(password);
  if (length < min) return addProblem(context, { code: 'tooShort', values: { min } });
  return length > max ? addProblem(context, { code: 'tooLong', values: { max } }) : password;
});

export const currentPassword = z.string().min(1);
