import { Linking } from 'react-native';

/** Opens the system's settings for this app, where a permission can be granted. */
export function openSettings(): Promise<void> {
  return Linking.openSettings();
}
