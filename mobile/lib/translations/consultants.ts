import { subject } from './subject';

export const consultants = subject({ en: {}, zh: {}, zhErrors: {} });
