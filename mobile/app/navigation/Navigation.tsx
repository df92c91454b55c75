import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useColors';
import { Background } from './Background';
import { linking } from './links';
import { navigationRef } from './navigationRef';
import { PhoneProviders } from './PhoneProviders';
import { RootStack } from './RootStack';

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = useColors();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <PhoneProviders>
        <RootStack />
        <Background />
      </PhoneProviders>
    </NavigationContainer>
  );
}
