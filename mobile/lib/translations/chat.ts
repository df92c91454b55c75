import { subject } from './subject';

export const chat = subject({ en: {}, zh: {}, zhErrors: {} });
