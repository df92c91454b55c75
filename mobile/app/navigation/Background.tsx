import { useIsFetching } from '@tanstack/react-query';
import { createElement, Fragment, useEffect, type ReactElement } from 'react';
import { useOnline } from '@/lib/api/online';
import { useProfileSync } from '@/lib/session/profile';
import { useOptionalMe } from '@/stores/session';
import { loadDeferred, useDeferred } from './deferredScreen';

const AFTER_FIRST_DATA_MS = 400;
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

/** What runs beside the screens. None of it starts before the first screen is drawn. */
export function Background(): ReactElement | null {
  const me = useOptionalMe();
  const parts = useDeferred((state) => state.parts);
  const usesChat = me?.role === 'seeker' || me?.role === 'employer';
  if (!parts) return <Preload />;
  if (!me) return null;
  return (
    <Fragment key={me.id}>
      <ProfileSync />
      {usesChat && parts.ChatHost && createElement(parts.ChatHost)}
      {me.role === 'seeker' && parts.LearningPrefetch && createElement(parts.LearningPrefetch)}
    </Fragment>
  );
}
