import type { Profile, Session } from '@art-jobs/contract/accounts/schemas';
import { useState } from 'react';
import { create } from 'zustand';

interface SessionState {
  session: Session | null;
  /** Whose session the server has just ended, until someone signs in. */
  expired: Profile | null;
}

/** Read it anywhere; change it through `lib/session`. */
export const useSession = create<SessionState>(() => ({ session: null, expired: null }));

export function currentUserId(): string | undefined {
  return useSession.getState().session?.profile.id;
}

/** For screens that also open signed out. */
export function useOptionalMe(): Profile | undefined {
  return useSession((state) => state.session?.profile);
}

/** The signed-in account, known without a request. `invalidate('GET /me')` renews it. */
export function useMe(): Profile {
  const profile = useOptionalMe();
  // A closing sheet can outlive the session by a frame.
  const [first] = useState(profile);
  const me = profile ?? first;
  if (!me) throw new Error('useMe() needs a signed-in user');
  return me;
}
