import type { Profile, Session } from '@art-jobs/contract/accounts/schemas';

export const newcomer: Profile = {
  id: '00000000-0000-4000-8000-000000000001',
  role: 'seeker',
  displayName: 'Lin Yu',
  phone: null,
  email: 'lin@example.com',
  avatarUrl: null,
  notifications: true,
  createdAt: '2026-01-01T00:00:00.000Z',
  seeker: null,
  membership: null,
};

/** A music teacher in Chengdu who expects 8,000–12,000. */
export const expectations = {
  discipline: 'music',
  city: '510100',
  yearsExp: 4,
  salaryMin: 8000,
  salaryMax: 12_000,
  status: 'looking',
} as const;

export const seeker: Profile = {
  ...newcomer,
  seeker: {
    userId: newcomer.id,
    ...expectations,
    bio: '',
    visible: true,
    updatedAt: new Date().toISOString(),
  },
};

/** The owner of an approved institution. */
export const employer: Profile = {
  ...newcomer,
  id: '00000000-0000-4000-8000-000000000002',
  role: 'employer',
  displayName: 'Zhou Min',
  email: 'zhou@example.com',
  membership: {
    title: 'Principal',
    isOwner: true,
    institution: {
      id: '00000000-0000-4000-8000-0000000000a1',
      name: 'Jinjiang Music School',
      city: '510100',
      disciplines: ['music'],
      verifyState: 'approved',
      suspended: false,
    },
  },
};

let issued = 0;

export function sessionFor(profile: Profile, secondsToLive = 900): Session {
  issued += 1;
  const claims = btoa(JSON.stringify({ exp: Date.now() / 1000 + secondsToLive }));
  return { accessToken: `header.${claims}.${issued}`, refreshToken: `refresh-${issued}`, profile };
}
