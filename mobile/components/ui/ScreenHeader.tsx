import { useNavigation, useRoute } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons or a small button at the right. */
  actions?: ReactNode;
  /** Takes the place of going back, as for the previous step of a form. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const state = navigation.getState();
  const pushed = state?.type === 'stack' && state.routes[0]?.key !== route.key;
  const goBack = onBack ?? (pushed ? () => navigation.goBack() : undefined);
  return (
    <View className={clsx('min-h-14 flex-row items-center gap-1 pr-2', goBack ? 'pl-1' : 'pl-4')}>
      {goBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />}
      <View className={clsx('flex-1', subtitle && !pushed ? 'py-3' : 'py-1.5')}>
        <Text role="heading" variant={pushed ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={pushed ? 1 : 2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
