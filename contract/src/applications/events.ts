import type { Application } from './schemas';

/** Goes to the seeker and the institution's members when an application is made or moves. */
export const APPLICATION_CHANGED = 'application.changed';
export type ApplicationChanged = Pick<Application, 'id' | 'jobId' | 'state'>;
