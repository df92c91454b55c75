import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { accountRoutes, type AccountParams } from './accounts';
import { adminRoutes, type AdminParams } from './admin';
import { chatRoutes, type ChatParams } from './chat';
import { jobRoutes, type JobParams } from './jobs';
import { seekerRoutes, type SeekerParams } from './seekers';
import { staffRoutes, type StaffParams } from './staff';

export const tabPaths = {
  Jobs: 'jobs',
  Applications: 'applications',
  Messages: 'messages',
  Learn: 'learn',
  Me: 'me',
  Candidates: 'candidates',
  MyJobs: 'my-jobs',
};
export type TabName = keyof typeof tabPaths;
export type TabParams = Record<TabName, undefined>;

/** The screens that open above Home. */
export const stackRoutes = {
  ...accountRoutes,
  ...jobRoutes,
  ...chatRoutes,
  ...seekerRoutes,
  ...staffRoutes,
  ...adminRoutes,
};
export type StackName = keyof typeof stackRoutes;

export type RootParams = { Home: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  JobParams &
  ChatParams &
  SeekerParams &
  StaffParams &
  AdminParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
