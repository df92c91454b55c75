/**
 * Who may open a screen. `member`, the default, is a user who has finished onboarding or
 * submitted a verification; `account` is anyone signed in; `guest` is anyone signed out.
 */
export type Audience = 'anyone' | 'guest' | 'account' | 'member';

export type RouteTable<Params> = Record<keyof Params, { path: string; audience?: Audience }>;
