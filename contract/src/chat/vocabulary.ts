export const sides = ['seeker', 'employer'] as const;
export type Side = (typeof sides)[number];

export const answers = ['accept', 'decline', 'cancel'] as const;
export type Answer = (typeof answers)[number];

/** How an invite or a contact request can end. */
export const outcomes = ['accepted', 'declined', 'cancelled', 'replaced'] as const;
export type Outcome = (typeof outcomes)[number];

export const requestStates = ['pending', ...outcomes] as const;
export type RequestState = (typeof requestStates)[number];

/** `expired` is never stored: it follows from the time. */
export type InviteState = RequestState | 'expired';

export const contactKinds = ['phone', 'wechat'] as const;
export type ContactKind = (typeof contactKinds)[number];

export const inboxFilters = ['unread', 'interview'] as const;
export type InboxFilter = (typeof inboxFilters)[number];

export const devicePlatforms = ['ios', 'android', 'web'] as const;
export type DevicePlatform = (typeof devicePlatforms)[number];
