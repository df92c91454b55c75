import type { Access } from '@art-jobs/contract/route';
import type { Role } from '@art-jobs/contract/vocabulary';
import type { SeekerProfile } from '@art-jobs/contract/seekers/profile';
import { ApiError } from './ApiError';

export interface Membership {
  institutionId: string;
  isOwner: boolean;
  /** Approved and not suspended. */
  isVerified: boolean;
  isSuspended: boolean;
}

export type Expectations = Pick<SeekerProfile, 'discipline' | 'city' | 'salaryMin' | 'salaryMax'>;

/** The caller, read afresh for each request. Rights come from these facts, not from the active role. */
export interface Viewer {
  userId: string;
  sessionId: string;
  role: Role;
  seeker: Expectations | null;
  membership: Membership | null;
}

export type SeekerViewer = Viewer & { seeker: Expectations };
export type MemberViewer = Viewer & { membership: Membership };

export interface ViewerByAccess {
  anyone: null;
  optional: Viewer | null;
  user: Viewer;
  seeker: SeekerViewer;
  member: MemberViewer;
  verified: MemberViewer;
  owner: MemberViewer;
  consultant: Viewer;
  admin: Viewer;
}

export function requireAccess<Rule extends Access>(
  viewer: Viewer | null,
  rule: Rule,
): ViewerByAccess[Rule] {
  const refusal = refusalOf(viewer, rule);
  if (refusal) throw new ApiError(refusal);
  return viewer as ViewerByAccess[Rule];
}

function refusalOf(viewer: Viewer | null, rule: Access): ApiError['code'] | null {
  if (rule === 'anyone' || rule === 'optional') return null;
  if (!viewer) return 'unauthenticated';
  if (rule === 'user') return null;
  if (rule === 'consultant' || rule === 'admin') return viewer.role === rule ? null : 'forbidden';
  if (rule === 'seeker') return viewer.seeker ? null : 'seeker_profile_required';
  const { membership } = viewer;
  if (!membership) return 'institution_required';
  if (rule === 'owner' && !membership.isOwner) return 'owner_only';
  if (rule !== 'verified' || membership.isVerified) return null;
  return membership.isSuspended ? 'institution_suspended' : 'not_verified';
}
