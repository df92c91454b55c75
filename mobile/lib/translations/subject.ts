import type { ErrorCode } from '@art-jobs/contract/errors';

type Translated<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translated<English[Key]>;
};

export interface Subject<English> {
  en: English;
  /** Every key of `en`, both plural forms included. */
  zh: NoInfer<Translated<English>>;
  /** The subject's refusals in Chinese. Their English comes from the server. */
  zhErrors?: Partial<Record<ErrorCode, string>>;
}

export function subject<English>(texts: Subject<English>): Subject<English> {
  return texts;
}
