import { useState, type ReactElement } from 'react';
import { languageNames } from '@/components/account/LanguageButton';
import { NameSheet } from '@/components/account/NameSheet';
import { PasswordSheet } from '@/components/account/PasswordSheet';
import { chooseAction } from '@/components/ui/dialogs';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSettings } from '@/lib/features/accounts/useSettings';
import { currentLanguage, useTranslation } from '@/lib/i18n';
import { appVersion } from '@/lib/platform/appVersion';
import { requestSignOut } from '@/lib/session/signOut';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { useMe } from '@/stores/session';
import type { ScreenProps } from '../routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const settings = useSettings();
  const crashReports = usePreferences((preferences) => preferences.crashReports);
  const [sheet, setSheet] = useState<'name' | 'password'>();
  const closeSheet = (): void => setSheet(undefined);

  async function chooseLanguage(): Promise<void> {
    const language = await chooseAction(
      t('account.language'),
      (['zh', 'en'] as const).map((value) => ({
        value,
        label: languageNames[value],
        selected: value === currentLanguage(),
      })),
    );
    if (language) await setPreferences({ language });
  }

  return (
    <Screen title={t('account.settings')} subtitle={me.email ?? me.phone ?? undefined}>
      <Section title={t('account.accountSection')}>
        <ListGroup>
          <ListRow
            icon="person-outline"
            title={t('account.name')}
            value={me.displayName}
            onPress={() => setSheet('name')}
          />
          {settings.otherRole && (
            <ListRow
              icon="swap-horizontal"
              title={t('account.switchRole')}
              value={t(`role.${me.role}`)}
              onPress={settings.switchRole}
            />
          )}
          {me.email && (
            <ListRow
              icon="key-outline"
              title={t('account.changePassword')}
              onPress={() => setSheet('password')}
            />
          )}
        </ListGroup>
      </Section>
      <Section title={t('account.appSection')}>
        <ListGroup>
          <ListRow
            icon="language"
            title={t('account.language')}
            value={languageNames[currentLanguage()]}
            onPress={chooseLanguage}
          />
          <SwitchRow
            icon="notifications-outline"
            title={t('account.notifications')}
            subtitle={t('account.notificationsHint')}
            value={settings.notifications}
            onChange={settings.setNotifications}
          />
          <SwitchRow
            icon="bug-outline"
            title={t('account.crashReports')}
            subtitle={t('account.crashReportsHint')}
            value={crashReports}
            onChange={(on) => void setPreferences({ crashReports: on })}
          />
        </ListGroup>
      </Section>
      <Section title={t('account.helpSection')}>
        <ListGroup>
          <ListRow
            icon="headset-outline"
            title={t('account.support')}
            onPress={() => navigation.navigate('Support')}
          />
          <ListRow
            icon="download-outline"
            title={t('account.download')}
            value={settings.downloading ? t('common.loading') : undefined}
            onPress={settings.downloadData}
          />
          <ListRow
            icon="information-circle-outline"
            title={t('account.version')}
            value={appVersion}
          />
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut')}
          trailing={false}
          onPress={requestSignOut}
        />
        <ListRow
          destructive
          icon="trash-outline"
          title={t('account.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      {sheet === 'name' && <NameSheet onClose={closeSheet} />}
      {sheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </Screen>
  );
}
