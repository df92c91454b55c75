import { inviteState } from '@art-jobs/contract/chat/rules';
import type { ReactElement } from 'react';
import { confirm } from '@/components/ui/dialogs';
import { addToCalendar } from '@/lib/features/chat/messageActions';
import { useAnswer } from '@/lib/features/chat/useAnswer';
import { useCanRecall } from '@/lib/features/chat/useCanRecall';
import { useNow } from '@/lib/features/chat/useNow';
import { formatDateTime } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';
import { useOpenSheet } from '../sheets/openSheet';
import { Appointment } from './Appointment';
import { CardFrame, type MessageCardProps } from './CardFrame';

export function InviteCard({ message, closed, onMenu }: MessageCardProps<'invite'>): ReactElement {
  const { t } = useTranslation();
  const { at, place } = message.meta;
  const now = useNow(at);
  const state = inviteState(message.meta, now);
  const { answer, mayAnswer, isAnswering } = useAnswer(message, now);
  const openSheet = useOpenSheet();

  async function callOff(given: 'decline' | 'cancel'): Promise<void> {
    const agreed = await confirm({
      destructive: true,
      icon: 'calendar-outline',
      title: t(`chat.invite.${given}Title`),
      message: given === 'decline' ? t('chat.invite.declineMessage') : formatDateTime(at),
      confirmLabel: t(`chat.invite.${given}`),
      cancelLabel: t('chat.invite.keep'),
    });
    if (agreed) answer(given);
  }

  return (
    <CardFrame
      icon="calendar"
      title={t('chat.invite.title')}
      isBusy={isAnswering}
      onMenu={useCanRecall(message) ? onMenu : undefined}
      actions={[
        state === 'accepted' &&
          new Date(at) > now && [
            { label: t('chat.invite.calendar'), onPress: () => addToCalendar(message.id) },
          ],
        !closed &&
          mayAnswer('accept') && [
            { label: t('chat.invite.decline'), tone: 'muted', onPress: () => callOff('decline') },
            { label: t('chat.invite.accept'), onPress: () => answer('accept') },
          ],
        !closed &&
          mayAnswer('cancel') && [
            { label: t('chat.invite.cancel'), tone: 'muted', onPress: () => callOff('cancel') },
            {
              label: t('chat.invite.reschedule'),
              onPress: () => openSheet({ name: 'invite', replaces: message }),
            },
          ],
      ]}
    >
      <Appointment at={at} place={place} state={state} />
    </CardFrame>
  );
}
