import { z } from 'zod';
import {
  city,
  discipline,
  displayName,
  id,
  line,
  mediaPath,
  paragraphs,
  salary,
  wholeNumber,
  withSalaryRule,
} from '../fields';
import { limits } from '../limits';
import { compact } from '../typed';
import { addProblem } from '../validate';
import { seekerStatuses } from '../vocabulary';
import { experienceKinds } from './rules';

const expectationFields = z.object({
  displayName,
  discipline,
  city,
  yearsExp: wholeNumber(0, limits.yearsExp),
  salaryMin: salary,
  salaryMax: salary,
  status: z.enum(seekerStatuses),
});

export const expectations = withSalaryRule(expectationFields, 'seeker');

const bio = paragraphs(limits.longText, { allowEmpty: true });
export const bioInput = z.object({ bio });

/** The name or credit code of an employer, who need not have joined. */
const employerName = line(limits.shortText);
export const namedBlockInput = z.object({ nameOrCode: employerName });

export const onboarding = withSalaryRule(
  expectationFields.extend({
    visible: z.boolean(),
    bio: bio.optional(),
    blockedInstitutionIds: z.array(id).max(limits.blocks).optional(),
    blockedNames: z.array(employerName).max(limits.blocks).optional(),
  }),
  'seeker',
);
export type Onboarding = z.output<typeof onboarding>;

export const seekerChange = expectationFields.extend({ visible: z.boolean(), bio }).partial();
export type SeekerChange = z.output<typeof seekerChange>;

const caption = line(limits.shortText, { allowEmpty: true });
export const newWork = z.object({ mediaPath, caption: caption.default('') });
export type NewWork = z.output<typeof newWork>;
export const workChange = z.object({ caption });
export const workOrder = z.object({ ids: z.array(id).max(limits.works) });
export const avatarInput = z.object({ mediaPath });

const typedDate = /^((?:19|20)\d\d)(?:[-./年。](\d\d?))?(?:[-./月。](\d\d?))?[年月日]?$/;

/** Reads `2021-09-01`, `2021.9`, `2021年9月` or `2021`. What is left out counts as the first. */
function readDate(typed: string, context: z.core.ParsePayload): string {
  const [, year, month = '1', day = '1'] = typedDate.exec(compact(typed)) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.regexes.date.test(date) ? date : addProblem(context, { code: 'date' });
}

export const experienceInput = z
  .object({
    kind: z.enum(experienceKinds),
    org: line(limits.shortText),
    title: line(limits.shortText),
    start: z.string().min(1).transform(readDate),
    /** Left out or empty while it goes on. */
    end: z
      .string()
      .nullish()
      .transform((typed, context) => (typed?.trim() ? readDate(typed, context) : null)),
  })
  .superRefine(({ start, end }, context) => {
    if (end && end < start) addProblem(context, { code: 'endBeforeStart' }, 'end');
  });
export type ExperienceInput = z.output<typeof experienceInput>;
