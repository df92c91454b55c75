import { useIsFetching } from '@tanstack/react-query';
import { createElement, useEffect, type ReactElement } from 'react';
import { useOnline } from '@/lib/api/online';
import { useProfileSync } from '@/lib/session/profile';
import { useOptionalMe } from '@/stores/session';
import { loadDeferred, useDeferred } from './deferredScreen';

const AFTER_FIRST_DATA_MS = 200;
const LONGEST_WAIT_MS = 2000;

/** Loads the rest of the app once the first screen has its data, so that the two do not compete. */
function Preload(): null {
  const isBusy = useIsFetching() > 0;
  const online = useOnline();
  useEffect(() => {
    const timer = setTimeout(loadDeferred, isBusy ? LONGEST_WAIT_MS : AFTER_FIRST_DATA_MS);
    return () => clearTimeout(timer);
  }, [isBusy, online]);
  return null;
}

function ProfileSync(): null {
  useProfileSync();
  return null;
}

/** What runs beside the screens. */
export function Background(): ReactElement | null {
  const me = useOptionalMe();
  const parts = useDeferred((state) => state.parts);
  const usesChat = me?.role === 'seeker' || me?.role === 'employer';
  return (
    <>
      {!parts && <Preload />}
      {me && <ProfileSync key={`profile ${me.id}`} />}
      {usesChat && parts?.ChatHost && createElement(parts.ChatHost, { key: me.id })}
      {me?.role === 'seeker' && parts?.LearningPrefetch && (
        <parts.LearningPrefetch key={`learning ${me.id}`} />
      )}
    </>
  );
}
