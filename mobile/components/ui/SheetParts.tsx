import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** Buttons under the content. They form a row. */
  footer?: ReactNode;
  /** A fixed, tall sheet, for content whose length changes as one types. */
  tall?: boolean;
}

export function SheetHeader({
  title,
  onClose,
}: Pick<SheetProps, 'title' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center py-1 pl-4 pr-2">
      <Text role="heading" aria-level={2} variant="heading" className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

export function SheetFooter({ children }: { children: ReactNode }): ReactElement | null {
  if (!children) return null;
  return <View className="flex-row gap-3 border-t border-line px-4 py-3">{children}</View>;
}
