import { subject } from './subject';

export const support = subject({ en: {}, zh: {}, zhErrors: {} });
