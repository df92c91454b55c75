import { subject } from './subject';

export const institutions = subject({ en: {}, zh: {}, zhErrors: {} });
