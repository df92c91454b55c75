import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootParams, TabName } from '../routes';

/** For code outside a screen, such as a banner. */
export const navigationRef = createNavigationContainerRef<RootParams>();

/** Closes the screens above the tabs, and shows this tab. */
export function openTab(tab: TabName): void {
  navigationRef.navigate('Home', { screen: tab }, { pop: true });
}

export function openHome(): void {
  navigationRef.resetRoot({ routes: [{ name: 'Home' }] });
}

/** `useNavigation`, with `push` and `replace` typed too. */
export function useAppNavigation(): NativeStackNavigationProp<RootParams> {
  return useNavigation();
}
