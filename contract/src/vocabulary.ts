export const disciplines = ['fineArt', 'dance', 'music', 'design', 'other'] as const;
export type Discipline = (typeof disciplines)[number];

/** The roles that people may choose for themselves. */
export const publicRoles = ['seeker', 'employer'] as const;
export type PublicRole = (typeof publicRoles)[number];

export const roles = [...publicRoles, 'consultant', 'admin'] as const;
export type Role = (typeof roles)[number];

export function isStaffRole(role: Role): boolean {
  return role === 'admin' || role === 'consultant';
}

export const seekerStatuses = ['looking', 'open', 'notLooking'] as const;
export type SeekerStatus = (typeof seekerStatuses)[number];

export const verifyStates = ['pending', 'approved', 'rejected'] as const;
export type VerifyState = (typeof verifyStates)[number];

export const jobTypes = ['fullTime', 'partTime', 'intern'] as const;
export type JobType = (typeof jobTypes)[number];

export const jobStates = ['draft', 'open', 'closed'] as const;
export type JobState = (typeof jobStates)[number];

export const applicationStates = [
  'sent',
  'viewed',
  'interview',
  'hired',
  'rejected',
  'withdrawn',
] as const;
export type ApplicationState = (typeof applicationStates)[number];

export const messageTypes = [
  'text',
  'image',
  'resume',
  'job',
  'invite',
  'contact',
  'event',
] as const;

export const mediaKinds = ['image', 'video'] as const;
export type MediaKind = (typeof mediaKinds)[number];

export const reportTargets = ['job', 'seeker', 'conversation'] as const;
export type ReportTarget = (typeof reportTargets)[number];
