import { subject } from './subject';

export const moderation = subject({ en: {}, zh: {}, zhErrors: {} });
