import { create } from 'zustand';
import { deviceStorage } from '@/lib/platform/storage';

export type Language = 'zh' | 'en';

/** Choices that belong to the device, whoever is signed in. */
interface Preferences {
  /** Unset, the app follows the device. */
  language?: Language;
  crashReports: boolean;
}

export const usePreferences = create<Preferences>(() => ({ crashReports: true }));

export async function loadPreferences(): Promise<void> {
  usePreferences.setState((await deviceStorage.get<Preferences>('preferences')) ?? {});
}

export function setPreferences(change: Partial<Preferences>): Promise<void> {
  usePreferences.setState(change);
  return deviceStorage.set('preferences', usePreferences.getState());
}
