import type { PublicRole } from '@art-jobs/contract/vocabulary';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useOptionalMe } from '@/stores/session';
import { WelcomeScreen } from '../auth/WelcomeScreen';
import type { TabName, TabParams } from '../routes';
import { JobsScreen } from '../seeker/JobsScreen';
import { deferredScreen } from './deferredScreen';
import { stageOf } from './stage';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

const Onboarding = deferredScreen('Onboarding');
const Verification = deferredScreen('Verification');
const ConsultantConsole = deferredScreen('ConsultantConsole');
const AdminConsole = deferredScreen('AdminConsole');

const tabScreens: Record<TabName, ComponentType<object>> = {
  Jobs: JobsScreen,
  Applications: deferredScreen('Applications'),
  Messages: deferredScreen('Messages'),
  Learn: deferredScreen('Learn'),
  Me: deferredScreen('Me'),
  Candidates: deferredScreen('Candidates'),
  MyJobs: deferredScreen('MyJobs'),
};

const tabsOf: Record<PublicRole, TabName[]> = {
  seeker: ['Jobs', 'Applications', 'Messages', 'Learn', 'Me'],
  employer: ['Candidates', 'MyJobs', 'Messages', 'Me'],
};

/** The bottom of the stack: whatever this user sees first. */
export function Home(): ReactElement {
  const me = useOptionalMe();
  if (!me) return <WelcomeScreen />;
  if (me.role === 'admin') return <AdminConsole />;
  if (me.role === 'consultant') return <ConsultantConsole />;
  if (stageOf(me) === 'newcomer') return me.role === 'seeker' ? <Onboarding /> : <Verification />;
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabsOf[me.role].map((name) => (
        <Tabs.Screen key={name} name={name} component={tabScreens[name]} />
      ))}
    </Tabs.Navigator>
  );
}
