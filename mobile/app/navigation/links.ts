import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { create } from 'zustand';
import { useSession } from '@/stores/session';
import { stackRoutes, tabPaths, type RootParams, type StackName } from '../routes';
import { mayOpen, stageOf, type Stage } from './stage';

type LinkState = NonNullable<ReturnType<typeof getStateFromPath>>;

/** A link that waits for its user to sign in, or to finish onboarding. */
export const useHeldLink = create<{ state?: LinkState }>(() => ({}));

function opensAt(state: LinkState, stage: Stage): boolean {
  const target = state.routes.at(-1);
  if (target?.name !== 'Home') return mayOpen(target?.name as StackName, stage);
  return target.state === undefined || stage === 'member';
}

/** The held link, once it can open. */
export function releaseHeldLink(stage: Stage): LinkState | undefined {
  const { state } = useHeldLink.getState();
  if (!state || !opensAt(state, stage)) return undefined;
  useHeldLink.setState({ state: undefined });
  return state;
}

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['artjobs://'],
  config: {
    // Home lies under every linked screen, so that Back has somewhere to go.
    initialRouteName: 'Home',
    screens: {
      Home: { path: '', screens: tabPaths },
      ...Object.fromEntries(Object.entries(stackRoutes).map(([name, { path }]) => [name, path])),
    },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    if (!state || opensAt(state, stageOf(useSession.getState().session?.profile))) return state;
    if (opensAt(state, 'member')) useHeldLink.setState({ state });
    return undefined;
  },
};
