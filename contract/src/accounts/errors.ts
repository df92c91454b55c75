import type { Refusals } from '../route';

export const accountsErrors = {
  wrong_code: { status: 401, message: 'The code is wrong or has expired' },
  wrong_credentials: { status: 401, message: 'The email or password is wrong' },
  account_suspended: { status: 403, message: 'This account is suspended' },
  staff_role_fixed: { status: 403, message: 'A staff account cannot switch role' },
  phone_sign_in_off: {
    status: 403,
    message: 'This server does not offer phone sign-in. Use email',
  },
  link_expired: { status: 404, message: 'This link has expired or was already used' },
  email_taken: { status: 409, message: 'This email already has an account. Sign in instead' },
  email_not_staff: {
    status: 409,
    message: '{{email}} belongs to an ordinary account. Use another email',
  },
  no_password: { status: 409, message: 'This account signs in by phone and has no password' },
  code_too_soon: { status: 429, message: 'One code a minute. Try again in {{wait}} s' },
  code_tries_used: { status: 429, message: 'A code allows {{limit}} tries. Request a new one' },
  too_many_codes: { status: 429, message: 'Over the limit of {{limit}} codes. Try again later' },
  too_many_passwords: {
    status: 429,
    message: 'Over the limit of {{limit}} wrong passwords in 15 minutes. Try again in {{wait}} s',
  },
  sms_failed: { status: 503, message: 'The code could not be sent. Try again' },
} as const satisfies Refusals;
