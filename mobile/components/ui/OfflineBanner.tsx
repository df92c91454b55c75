import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/lib/api/online';
import { useTranslation } from '@/lib/i18n';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 bg-warning-soft px-4 py-1.5"
    >
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="tag" tone="warning" className="shrink">
        {t('common.offline')}
      </Text>
    </View>
  );
}
