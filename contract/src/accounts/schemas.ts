import { z } from 'zod';
import { displayName, id, linkToken, timestamp } from '../fields';
import { institutionSummary } from '../institutions/summary';
import { seekerProfile } from '../seekers/profile';
import { publicRoles, roles } from '../vocabulary';
import { currentPassword, email, newPassword, oneTimeCode, phone } from './fields';

/** The caller's own account. It carries both sides' profiles, so one call decides the first screen. */
export const profile = z.object({
  id,
  role: z.enum(roles),
  displayName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  notifications: z.boolean(),
  createdAt: timestamp,
  seeker: seekerProfile.nullable(),
  membership: z
    .object({
      title: z.string(),
      isOwner: z.boolean(),
      institution: institutionSummary.extend({ suspended: z.boolean() }),
    })
    .nullable(),
});
export type Profile = z.infer<typeof profile>;

export const session = z.object({ accessToken: z.string(), refreshToken: z.string(), profile });
export type Session = z.infer<typeof session>;

const role = z.enum(publicRoles);

export const codeRequest = z.object({ phone });
export const codeSignIn = z.object({ phone, code: oneTimeCode, role });
export const passwordSignIn = z.object({ email, password: currentPassword });
export const registration = z.object({
  email,
  password: newPassword,
  role,
  displayName: displayName.optional(),
});
export const refreshRequest = z.object({ refreshToken: z.string().min(1).max(200) });
export const adminSetup = z.object({ token: linkToken, email, password: newPassword });
export const passwordReset = z.object({ token: linkToken, password: newPassword });
export const passwordChange = z.object({ currentPassword, newPassword });
export const profileChange = z.object({ displayName, role, notifications: z.boolean() }).partial();
export type ProfileChange = z.output<typeof profileChange>;
