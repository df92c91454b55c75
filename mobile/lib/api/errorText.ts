import type { ErrorDetails } from '@art-jobs/contract/errors';
import { describeProblem, type Problem } from '@art-jobs/contract/problems';
import { fillTemplate } from '@art-jobs/contract/template';
import { currentLanguage, t } from '@/lib/i18n';
import { zhErrors } from '@/lib/translations';
import { zhProblems } from '@/lib/translations/problems';
import { isApiError } from './ApiError';

/** What is wrong with a field, in the user's language. */
export function problemText(problem: Problem): string {
  return currentLanguage() === 'zh'
    ? fillTemplate(zhProblems[problem.code], problem.values)
    : describeProblem(problem);
}

/** A refusal from the server, over HTTP or the socket, in the user's language. */
export function refusalText({ code, message, values, problems }: ErrorDetails): string {
  const [problem] = Object.values(problems ?? {});
  if (code === 'invalid' && problem) return problemText(problem);
  const chinese = currentLanguage() === 'zh' ? zhErrors[code] : undefined;
  return chinese ? fillTemplate(chinese, values) : message;
}

/** Any thrown value, as a sentence for the user. */
export function errorText(error: unknown): string {
  if (!isApiError(error)) return t('failure.unexpected');
  const { code, message, values, problems } = error;
  return code === 'offline' || code === 'timeout' || code === 'cancelled'
    ? t(`failure.${code}`)
    : refusalText({ code, message, values, problems });
}
