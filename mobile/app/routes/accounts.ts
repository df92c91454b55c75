import type { PublicRole } from '@art-jobs/contract/vocabulary';
import type { RouteTable } from './routeTable';

export type AccountParams = {
  SignIn: { role?: PublicRole } | undefined;
  AdminSetup: { token: string };
  PasswordReset: { token: string };
  Settings: undefined;
};

export const accountRoutes: RouteTable<AccountParams> = {
  SignIn: { path: 'sign-in', audience: 'guest' },
  AdminSetup: { path: 'setup/:token', audience: 'anyone' },
  PasswordReset: { path: 'reset/:token', audience: 'anyone' },
  Settings: { path: 'settings', audience: 'account' },
};
