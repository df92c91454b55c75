import { subject } from './subject';

export const learning = subject({ en: {}, zh: {}, zhErrors: {} });
