import type { Applicant } from '@art-jobs/contract/applications/schemas';
import type { ConversationStart } from '@art-jobs/contract/chat/schemas';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { canDecide, useMoveApplication } from '@/lib/features/applications/useMoveApplication';
import { useStartChat } from '@/lib/features/chat/useStartChat';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { useTranslation } from '@/lib/i18n';

type Look = Pick<ButtonProps, 'variant' | 'size' | 'className'>;

interface ChatButtonProps extends Look {
  conversationId: string | null;
  /** Whom to start a chat with, while there is none. */
  target: ConversationStart;
}

export function ChatButton({ conversationId, target, ...look }: ChatButtonProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { startChat, isStarting } = useStartChat();
  return (
    <Button
      icon="chatbubble-ellipses-outline"
      label={t('applications.chat')}
      loading={isStarting}
      onPress={() =>
        conversationId ? navigate('Conversation', { conversationId }) : startChat(target)
      }
      {...look}
    />
  );
}

/** Nothing once the application is settled. */
export function DecideButton({
  application,
  ...look
}: Look & { application: Applicant }): ReactElement | null {
  const { t } = useTranslation();
  const { decide, isMoving } = useMoveApplication();
  if (!canDecide(application.state)) return null;
  return (
    <Button
      icon="swap-horizontal"
      label={t('applications.applicants.decide')}
      loading={isMoving}
      onPress={() => decide(application, application.seeker.displayName)}
      {...look}
    />
  );
}
