import type { ErrorCode } from '@art-jobs/contract/errors';
import type { Language } from '@/stores/preferences';
import { account } from './account';
import { admin } from './admin';
import { applications } from './applications';
import { chat } from './chat';
import { common, failure, time } from './common';
import { consultants } from './consultants';
import { institutions } from './institutions';
import { jobs } from './jobs';
import { learning } from './learning';
import { moderation } from './moderation';
import { media } from './media';
import { portfolio } from './portfolio';
import { deletion, privacy } from './privacy';
import { candidates, seekers } from './seekers';
import { support } from './support';
import * as vocabulary from './vocabulary';

/** A text's key starts with its subject's name here: `jobs.title`, `discipline.music`. */
const subjects = {
  ...vocabulary,
  account,
  admin,
  applications,
  chat,
  common,
  consultants,
  failure,
  institutions,
  jobs,
  learning,
  moderation,
  candidates,
  deletion,
  media,
  portfolio,
  privacy,
  seekers,
  support,
  time,
};

export type Texts = { [Name in keyof typeof subjects]: (typeof subjects)[Name]['en'] };

export function textsIn(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(subjects).map(([name, texts]) => [name, texts[language]]),
  );
}

export const zhErrors: Partial<Record<ErrorCode, string>> = Object.assign(
  {},
  ...Object.values(subjects).map((texts) => texts.zhErrors),
);
