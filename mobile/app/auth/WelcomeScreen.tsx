import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LanguageButton } from '@/components/account/LanguageButton';
import { Logo } from '@/components/account/Logo';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useColors';
import { useHeldLink } from '../navigation/links';
import { useAppNavigation } from '../navigation/navigationRef';

const choices = [
  { role: 'seeker', icon: 'brush', tone: 'primary' },
  { role: 'employer', icon: 'business', tone: 'success' },
] as const;

const promises = [
  { text: 'promiseSalary', icon: 'wallet-outline' },
  { text: 'promiseVerified', icon: 'shield-checkmark-outline' },
  { text: 'promiseChat', icon: 'chatbubbles-outline' },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasHeldLink = useHeldLink((link) => link.state !== undefined);

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <LinearGradient
        colors={[colors['primary-tint'], colors.page, colors.page]}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView contentContainerClassName="grow">
        <View className="items-end p-2">
          <LanguageButton />
        </View>
        <View className="w-full max-w-md grow justify-center gap-8 self-center px-5 pb-12">
          <View className="items-center gap-2">
            <Logo />
            <Text role="heading" variant="display" className="mt-3">
              {t('common.appName')}
            </Text>
            <Text variant="prose" tone="muted" className="text-center">
              {t('account.tagline')}
            </Text>
          </View>
          <View className="gap-3">
            {hasHeldLink && <Notice icon="link" message={t('account.linkWaits')} />}
            {choices.map(({ role, icon, tone }) => (
              <Card
                key={role}
                onPress={() => navigation.navigate('SignIn', { role })}
                className="min-h-28 flex-row items-center gap-4"
              >
                <IconDisc icon={icon} tone={tone} size={56} />
                <View className="flex-1 gap-1">
                  <Text variant="heading">{t(`account.${role}Choice`)}</Text>
                  <Text tone="muted">{t(`account.${role}ChoiceHint`)}</Text>
                </View>
                <Icon name="chevron-forward" color="hint" />
              </Card>
            ))}
          </View>
          <View className="flex-row gap-2">
            {promises.map(({ text, icon }) => (
              <View key={text} className="flex-1 items-center gap-1">
                <Icon name={icon} color="link" />
                <Text variant="caption" tone="muted" className="text-center">
                  {t(`account.${text}`)}
                </Text>
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
