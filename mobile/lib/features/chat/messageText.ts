import { verbatim } from '@art-jobs/contract/fields';
import { limits } from '@art-jobs/contract/limits';
import { validate, type Validated } from '@art-jobs/contract/validate';

export const messageText = verbatim(limits.message);

/** The text as the server would store it, or its problem under `body`. */
export function checkText(typed: string): Validated<string> {
  return validate(messageText, typed);
}
