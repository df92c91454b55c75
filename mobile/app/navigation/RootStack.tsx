import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useRef, type ReactElement } from 'react';
import { dismissDialog } from '@/components/ui/dialogs';
import { useOptionalMe, useSession } from '@/stores/session';
import { stackRoutes, type RootParams, type StackName } from '../routes';
import { deferredScreen } from './deferredScreen';
import { Home } from './Home';
import { releaseHeldLink } from './links';
import { navigationRef } from './navigationRef';
import { mayOpen, stageOf, type Stage } from './stage';

const Stack = createNativeStackNavigator<RootParams>();

const screens = (Object.keys(stackRoutes) as StackName[]).map((name) => ({
  name,
  component: deferredScreen(name),
}));

/** Leads to Sign-in after an expired session, else to a link that was waiting, else home. */
function startOver(stage: Stage): void {
  dismissDialog();
  const { expired } = useSession.getState();
  const signIn = { name: 'SignIn', params: { role: expired?.role } };
  navigationRef.resetRoot(
    releaseHeldLink(stage) ?? { routes: [{ name: 'Home' }, ...(expired ? [signIn] : [])] },
  );
}

export function RootStack(): ReactElement {
  const me = useOptionalMe();
  const stage = stageOf(me);

  const identity = [me?.id, me?.role, stage].join();
  const shownIdentity = useRef(identity);
  useEffect(() => {
    if (shownIdentity.current !== identity) startOver(stage);
    shownIdentity.current = identity;
  }, [identity, stage]);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={Home} />
      {screens
        .filter(({ name }) => mayOpen(name, stage))
        .map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
    </Stack.Navigator>
  );
}
