import { subject } from './subject';

export const seekers = subject({ en: {}, zh: {}, zhErrors: {} });
