import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

/** What covers the app closes when its screen is left or a link arrives, or it would hide the next screen. */
export function useCloseOnLeave(onClose: () => void): void {
  const navigation = use(NavigationContext);
  const close = useEffectEvent(onClose);
  useEffect(() => navigation?.addListener('blur', () => close()), [navigation]);
  useEffect(() => {
    const link = Linking.addEventListener('url', () => close());
    return () => link.remove();
  }, []);
}
