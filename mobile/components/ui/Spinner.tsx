import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useColors';

/** Centred in the space that it is given. */
export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator aria-label={t('common.loading')} color={useColors().link} />
    </View>
  );
}
