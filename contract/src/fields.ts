import { z } from 'zod';
import { citiesNamed } from './cities/cities';
import { limits } from './limits';
import { salaryProblems, type SalaryOwner, type SalaryRange } from './salary';
import { cleanText, codePointLength, compact, parseSalary } from './typed';
import { addProblem } from './validate';
import { disciplines } from './vocabulary';

type TextField = z.ZodType<string, string>;
type NumberField = z.ZodType<number, number | string>;

interface TextOptions {
  allowEmpty?: boolean;
}

function textField(
  max: number,
  tidy: (text: string) => string,
  { allowEmpty }: TextOptions,
): TextField {
  return z
    .string()
    .transform((typed, context) => {
      const text = tidy(cleanText(typed));
      if (!allowEmpty && !/[^\s\p{Cf}]/u.test(text))
        return addProblem(context, { code: 'required' });
      const isTooLong = text.length > max && codePointLength(text) > max;
      return isTooLong ? addProblem(context, { code: 'tooLong', values: { max } }) : text;
    })
    .meta({ maxLength: max });
}

/** One line, such as a name or a title. */
export function line(max: number, options: TextOptions = {}): TextField {
  return textField(max, (text) => text.replace(/[\n\t]+/g, ' ').trim(), options);
}

/** Free text that keeps its newlines. */
export function paragraphs(max: number, options: TextOptions = {}): TextField {
  return textField(max, (text) => text.trim(), options);
}

/** Text kept as typed, outer spaces included. */
export function verbatim(max: number): TextField {
  return textField(max, (text) => text, {});
}

/** A number, or digits as a form or a query string holds them. */
export function wholeNumber(min: number, max: number): NumberField {
  return z
    .union([z.number(), z.string()])
    .transform((typed, context) => {
      const digits = compact(String(typed));
      if (digits === '') return addProblem(context, { code: 'required' });
      return /^-?\d+$/.test(digits) ? Number(digits) : addProblem(context, { code: 'wholeNumber' });
    })
    .pipe(z.number().min(min).max(max))
    .meta({ description: `A whole number from ${min} to ${max}` });
}

/** One figure of a range. Its bounds are checked by `withSalaryRule`, after the range's order. */
export const salary: NumberField = z
  .union([z.number(), z.string()])
  .transform((typed, context) => {
    const figure = typeof typed === 'number' ? typed : parseSalary(typed);
    if (figure === null) return addProblem(context, { code: 'salaryRequired' });
    return Number.isInteger(figure) ? figure : addProblem(context, { code: 'wholeNumber' });
  })
  .meta({ description: 'Monthly, pre-tax CNY' });

/** Adds the range rule, which is reported even while other fields are wrong. */
export function withSalaryRule<Schema extends z.ZodType<SalaryRange>>(
  schema: Schema,
  owner: SalaryOwner,
): Schema {
  const figureOf = (value: unknown): number | undefined =>
    typeof value === 'number' ? value : undefined;
  return schema.superRefine(
    (value, context) => {
      const range = { salaryMin: figureOf(value.salaryMin), salaryMax: figureOf(value.salaryMax) };
      for (const [field, problem] of Object.entries(salaryProblems(range, owner))) {
        if (problem) addProblem(context, problem, field);
      }
    },
    { when: ({ value }) => typeof value === 'object' && value !== null },
  );
}

export const city: TextField = z
  .string()
  .min(1)
  .transform((typed, context) => {
    const [first, ...others] = citiesNamed(typed);
    if (!first) return addProblem(context, { code: 'cityUnknown' });
    if (others.length === 0) return first.code;
    const cities = [first, ...others].map(({ name, code }) => `${name} (${code})`).join(', ');
    return addProblem(context, { code: 'cityAmbiguous', values: { cities } });
  })
  .meta({ description: 'A six-digit code, a Chinese name or pinyin' });

export const creditCode: TextField = z
  .string()
  .min(1)
  .transform((typed, context) => {
    const code = compact(typed).replaceAll('-', '').toUpperCase();
    return /^[0-9A-Z]{18}$/.test(code) ? code : addProblem(context, { code: 'creditCode' });
  });

export const id = z.guid().toLowerCase();
export const timestamp = z.iso.datetime({ offset: true });
export const discipline = z.enum(disciplines);
export const displayName = line(limits.name);
export const searchQuery = line(limits.searchQuery, { allowEmpty: true });
export const mediaPath = z
  .string()
  .max(200)
  .regex(/^[\w-]+(\/[\w-]+)*\.\w+$/);
/** A secret that travels in a link. */
export const linkToken = z
  .string()
  .max(200)
  .regex(/^[\w-]+$/);
