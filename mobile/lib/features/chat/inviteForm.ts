import { inviteDetails } from '@art-jobs/contract/chat/messages';
import { addProblem } from '@art-jobs/contract/validate';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

/** The server also refuses a past time, but by then the invite has left the form. */
export const inviteForm = inviteDetails.extend({
  at: inviteDetails.shape.at.transform((at, context) =>
    new Date(at) > new Date() ? at : addProblem(context, { code: 'notFuture' }),
  ),
});

/** A morning and an afternoon on each of the next two days. */
export function suggestedTimes(now: Date): string[] {
  return [1, 2].flatMap((days) =>
    [10, 14].map((hours) =>
      set(addDays(now, days), { hours, minutes: 0, seconds: 0, milliseconds: 0 }).toISOString(),
    ),
  );
}
