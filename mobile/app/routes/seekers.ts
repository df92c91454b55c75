import type { RouteTable } from './routeTable';

export type SeekerParams = {
  CandidateProfile: { userId: string; requestId?: string; jobId?: string };
  SharedPortfolio: { token: string };
  SeekerSearch: undefined;
  Portfolio: undefined;
  Expectations: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const seekerRoutes: RouteTable<SeekerParams> = {
  CandidateProfile: { path: 'seekers/:userId' },
  SharedPortfolio: { path: 'p/:token', audience: 'anyone' },
  SeekerSearch: { path: 'seekers' },
  Portfolio: { path: 'portfolio' },
  Expectations: { path: 'expectations' },
  Privacy: { path: 'privacy' },
  DeleteAccount: { path: 'delete-account', audience: 'account' },
};
