import { z } from 'zod';
import { discipline, id, line, mediaPath, paragraphs, timestamp } from '../fields';
import { limits } from '../limits';
import { addProblem } from '../validate';

export const learningItem = z.object({
  id,
  title: z.string(),
  coverPath: z.string(),
  coverUrl: z.string(),
  body: z.string(),
  videoPath: z.string().nullable(),
  videoUrl: z.string().nullable(),
  discipline: discipline.nullable(),
  publishDate: z.iso.date(),
  timing: z.enum(['past', 'today', 'scheduled']),
  readAt: timestamp.nullable(),
});
export type LearningItem = z.infer<typeof learningItem>;

export const learningItemInput = z
  .object({
    title: line(limits.jobTitle),
    coverPath: mediaPath,
    body: paragraphs(limits.learningBody, { allowEmpty: true }).default(''),
    videoPath: mediaPath.nullable().default(null),
    discipline: discipline.nullable().default(null),
    publishDate: z
      .string()
      .min(1)
      .transform((typed, context) =>
        /^2/.test(typed) && z.regexes.date.test(typed)
          ? typed
          : addProblem(context, { code: 'date' }),
      )
      .meta({ format: 'date' }),
  })
  .superRefine(({ body, videoPath }, context) => {
    if (!body && !videoPath) addProblem(context, { code: 'bodyOrVideo' }, 'body');
  });
export type LearningItemInput = z.output<typeof learningItemInput>;
