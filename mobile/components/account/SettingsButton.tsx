import type { ReactElement } from 'react';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/lib/i18n';

/** The way to switch role or sign out, for the header of a home screen that has no Me tab. */
export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label={t('account.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
