import { fillTemplate, type TemplateValues } from './template';

/** What can be wrong with one field. The app translates by key. */
export const problemMessages = {
  required: 'This is required',
  invalid: 'This value is not valid',
  wrongType: 'Expected {{expected}}',
  oneOf: 'Choose one of: {{options}}',
  tooShort: 'Use at least {{min}} characters',
  tooLong: 'Use at most {{max}} characters',
  tooFew: 'Choose at least {{min}}',
  tooMany: 'Choose at most {{max}}',
  tooSmall: 'Must be at least {{min}}',
  tooLarge: 'Must be at most {{max}}',
  wholeNumber: 'Enter a whole number',
  phone: 'Enter a mainland mobile number, such as 138 0013 8000',
  email: 'Enter an email address, such as lin@example.com',
  oneTimeCode: 'Enter the 6-digit code',
  wechatId: 'Enter a WeChat ID: letters, digits, - or _',
  wrongPassword: 'This is not your current password',
  creditCode: 'The credit code has 18 letters and digits',
  cityUnknown: 'No such city: use its Chinese name, pinyin or six-digit code',
  cityAmbiguous: 'More than one city has this name: {{cities}}',
  salaryRequired: 'A figure is required, such as 8000',
  salaryOrder: 'Max must be at least min',
  salaryTooLow: 'Salary cannot be under 1,000 a month',
  salaryTooHigh: 'Salary cannot be over 200,000 a month',
  salarySpread: 'Max cannot be more than 3 times min',
  date: 'Enter a date, such as 2024-09-01',
  zonedTime: 'Enter a time with its time zone, such as 2027-03-01T10:00+08:00',
  notFuture: 'Choose a time in the future',
  endBeforeStart: 'The end cannot be before the start',
  bodyOrVideo: 'Write a text or add a video',
  notYourUpload: 'Use a file that you uploaded yourself',
  unknownRecord: 'This is no longer available',
  cursor: 'This cursor did not come from this list',
} as const;

export type ProblemCode = keyof typeof problemMessages;

export interface Problem {
  code: ProblemCode;
  values?: TemplateValues;
}

/** Keyed by field path, such as `salaryMax` or `meta.place`. */
export type Problems = Record<string, Problem>;

export function describeProblem({ code, values }: Problem): string {
  return fillTemplate(problemMessages[code], values);
}
