import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { showError } from '@/lib/api/queryClient';
import { useAnswer } from '@/lib/features/chat/useAnswer';
import { useCanRecall } from '@/lib/features/chat/useCanRecall';
import { useCard } from '@/lib/features/chat/useCard';
import { useTranslation } from '@/lib/i18n';
import { copyText } from '@/lib/platform/clipboard';
import { useOpenSheet } from '../sheets/openSheet';
import { stateTones } from './Appointment';
import { CardContent } from './CardContent';
import { CardFrame, type CardAction, type MessageCardProps } from './CardFrame';

export const contactIcons = { phone: 'call', wechat: 'logo-wechat' } as const;

function ExchangedContact({ message }: MessageCardProps<'contact'>): ReactElement {
  const { t } = useTranslation();
  const { kind } = message.meta;
  const { data: card, error } = useCard(message);
  const value = card?.value;
  const call: CardAction = {
    label: t('chat.contact.call'),
    onPress: () => Linking.openURL(`tel:${value}`).catch(showError),
  };
  return (
    <CardFrame
      icon={contactIcons[kind]}
      title={t(`chat.contact.kind.${kind}`)}
      actions={[
        value
          ? [
              { label: t('common.copy'), onPress: () => copyText(value) },
              ...(kind === 'phone' ? [call] : []),
            ]
          : null,
      ]}
    >
      <CardContent error={error}>
        {card && (
          <>
            <Text variant={value ? 'title' : 'body'} tone={value ? 'ink' : 'muted'} selectable>
              {value ?? t('chat.contact.unavailable')}
            </Text>
            <Badge
              label={t('chat.contact.state.accepted')}
              tone="success"
              className="mt-1 self-start"
            />
          </>
        )}
      </CardContent>
    </CardFrame>
  );
}

function ContactRequest({
  message,
  isMine,
  closed,
  onMenu,
}: MessageCardProps<'contact'>): ReactElement {
  const { t } = useTranslation();
  const { kind, state } = message.meta;
  const { answer, mayAnswer, isAnswering } = useAnswer(message);
  const openSheet = useOpenSheet();
  return (
    <CardFrame
      icon={contactIcons[kind]}
      title={t(`chat.contact.title.${kind}`)}
      isBusy={isAnswering}
      onMenu={useCanRecall(message) ? onMenu : undefined}
      actions={[
        !closed &&
          mayAnswer('accept') && [
            { label: t('chat.invite.decline'), tone: 'muted', onPress: () => answer('decline') },
            {
              label: t('chat.contact.agree'),
              onPress: () => openSheet({ name: 'contact', kind, request: message }),
            },
          ],
        !closed &&
          mayAnswer('cancel') && [
            { label: t('chat.contact.withdraw'), tone: 'muted', onPress: () => answer('cancel') },
          ],
      ]}
    >
      {state === 'pending' && (
        <Text tone="muted">{t(isMine ? 'chat.contact.hint' : 'chat.contact.asked')}</Text>
      )}
      <Badge
        label={t(`chat.contact.state.${state}`)}
        tone={stateTones[state]}
        className="self-start"
      />
    </CardFrame>
  );
}

export function ContactCard(props: MessageCardProps<'contact'>): ReactElement {
  return props.message.meta.state === 'accepted' ? (
    <ExchangedContact {...props} />
  ) : (
    <ContactRequest {...props} />
  );
}
