import type { Message, MessageOf } from '@art-jobs/contract/chat/messages';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text, type TextTone } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useColors';

export interface MessageCardProps<Type extends Message['type']> {
  message: MessageOf<Type>;
  isMine: boolean;
  closed: boolean;
  onMenu: () => void;
}

export interface CardAction {
  label: string;
  onPress: () => unknown;
  tone?: TextTone;
}

interface CardFrameProps {
  icon: IconName;
  title: string;
  children?: ReactNode;
  /** Rows of buttons under the content. Those that are `false` are left out. */
  actions?: (CardAction[] | false | null | undefined)[];
  isBusy?: boolean;
  /** Shows the button for the message's menu. */
  onMenu?: () => void;
}

export function CardFrame({
  icon,
  title,
  children,
  actions = [],
  isBusy,
  onMenu,
}: CardFrameProps): ReactElement {
  const { t } = useTranslation();
  const { link } = useColors();
  return (
    <View className="w-[288px] max-w-[88%] overflow-hidden rounded-card border border-line bg-surface">
      <View className="min-h-11 flex-row items-center gap-2 bg-primary-soft pl-3">
        <Icon name={icon} size={18} color="link" />
        <Text variant="label" tone="link" className="flex-1">
          {title}
        </Text>
        {isBusy && (
          <ActivityIndicator aria-label={t('common.loading')} color={link} className="px-3" />
        )}
        {onMenu && (
          <IconButton
            icon="ellipsis-horizontal"
            color="link"
            label={t('chat.message.options')}
            onPress={onMenu}
          />
        )}
      </View>
      {children ? <View className="gap-2 p-3">{children}</View> : null}
      {actions.map(
        (row) =>
          row && (
            <View key={row[0]?.label} className="flex-row flex-wrap border-t border-line">
              {row.map(({ label, onPress, tone = 'link' }, index) => (
                <Pressable
                  key={label}
                  role="button"
                  disabled={isBusy}
                  onPress={() => onPress()}
                  className={clsx(
                    'min-h-11 flex-auto justify-center px-2 py-1 active:bg-sunken',
                    index > 0 && 'border-l border-line',
                  )}
                >
                  <Text variant="label" tone={tone} className="text-center">
                    {label}
                  </Text>
                </Pressable>
              ))}
            </View>
          ),
      )}
    </View>
  );
}
