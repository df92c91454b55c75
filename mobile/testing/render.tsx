import type { Profile } from '@art-jobs/contract/accounts/schemas';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { navigationRef } from '@/app/navigation/navigationRef';
import { stackRoutes } from '@/app/routes';
import { DialogHost, dismissDialog } from '@/components/ui/dialogs';
import { ToastHost } from '@/components/ui/ToastHost';
import { queryClient } from '@/lib/api/queryClient';
import { eraseSession, saveSession } from '@/lib/session/lifecycle';
import { usePreferences, type Language } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { useToast } from '@/stores/toast';
import { seeker, sessionFor } from './accounts';
import { resetServer, serve, type Replies } from './server';

interface RenderOptions {
  /** Who is signed in; `null` for nobody. */
  me?: Profile | null;
  params?: object;
  language?: Language;
  replies?: Replies;
}

const Stack = createNativeStackNavigator();
const Elsewhere = () => null;

/** Renders a screen, or any component, inside the app's providers and a navigator. */
export async function renderScreen(
  component: ComponentType<never>,
  { me = seeker, params, language = 'en', replies = {} }: RenderOptions = {},
): Promise<void> {
  usePreferences.setState({ language });
  serve(replies);
  if (me) await saveSession(sessionFor(me));
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="UnderTest"
            component={component as ComponentType}
            initialParams={params}
          />
          {['Home', ...Object.keys(stackRoutes)].map((name) => (
            <Stack.Screen key={name} name={name} component={Elsewhere} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <DialogHost />
      <ToastHost />
    </QueryClientProvider>,
  );
  await act(async () => {});
}

/** Where the screen under test has led. */
export function currentRoute(): { name?: string; params?: object } {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}

afterEach(async () => {
  cleanup();
  dismissDialog();
  await eraseSession();
  await AsyncStorage.clear();
  queryClient.clear();
  onlineManager.setOnline(true);
  useSession.setState({ expired: null });
  useToast.setState({ current: undefined });
  resetServer();
});
