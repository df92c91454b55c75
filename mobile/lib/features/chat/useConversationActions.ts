import type { Conversation, ConversationChange } from '@art-jobs/contract/chat/schemas';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { chooseAction, confirm, type MenuOption } from '@/components/ui/dialogs';
import type { IconName } from '@/components/ui/Icon';
import { api } from '@/lib/api/api';
import { showError } from '@/lib/api/queryClient';
import { t } from '@/lib/i18n';
import { askToUnblock, refreshBlocks } from '../seekers/blocks';
import { useChatClient } from './accountClient';
import { peerName } from './wording';

type Action = () => unknown;
type MenuItem =
  | 'profile'
  | 'markRead'
  | 'pin'
  | 'unpin'
  | 'mute'
  | 'unmute'
  | 'close'
  | 'reopen'
  | 'block'
  | 'unblock'
  | 'report';

interface ConversationActions {
  openMenu: () => Promise<void>;
  reopen: Action;
  unblock: Action;
}

function option(name: MenuItem, icon: IconName, value: Action): MenuOption<Action> {
  return {
    label: t(`chat.menu.${name}`),
    icon,
    value,
    destructive: name === 'block' || name === 'report',
  };
}

export function useConversationActions(conversation: Conversation): ConversationActions {
  const { id, side, seekerId, jobId, institution, pinned, muted, closed, closedByMe } =
    conversation;
  const client = useChatClient();
  const navigation = useAppNavigation();

  const change = (body: ConversationChange): unknown =>
    client.sync.change(id, body).catch(showError);
  const reopen = (): unknown => change({ closed: false });

  async function unblock(): Promise<void> {
    if (await askToUnblock(institution)) client.sync.refresh(id);
  }

  async function close(): Promise<void> {
    const agreed = await confirm({
      icon: 'lock-closed-outline',
      title: t('chat.menu.closeTitle'),
      message: t('chat.menu.closeMessage'),
      confirmLabel: t('chat.menu.close'),
    });
    if (agreed) change({ closed: true });
  }

  async function block(): Promise<void> {
    const agreed = await confirm({
      destructive: true,
      title: t('chat.menu.blockTitle', { name: institution.name }),
      message: t('chat.menu.blockMessage'),
      confirmLabel: t('chat.menu.blockConfirm'),
    });
    if (!agreed) return;
    const params = { institutionId: institution.id };
    await api('PUT /me/blocks/:institutionId', { params }).then(refreshBlocks, showError);
    client.sync.refresh(id);
  }

  async function openMenu(): Promise<void> {
    const chosen = await chooseAction(peerName(conversation), [
      side === 'employer' &&
        !conversation.peer.deleted &&
        option('profile', 'person-outline', () =>
          navigation.navigate('CandidateProfile', { userId: seekerId, jobId: jobId ?? undefined }),
        ),
      conversation.unread > 0 &&
        option('markRead', 'checkmark-done', () => client.markRead(id, conversation.lastSeq)),
      option(pinned ? 'unpin' : 'pin', 'pin-outline', () => change({ pinned: !pinned })),
      muted
        ? option('unmute', 'notifications-outline', () => change({ muted: false }))
        : option('mute', 'notifications-off-outline', () => change({ muted: true })),
      closedByMe && option('reopen', 'lock-open-outline', reopen),
      !closed && option('close', 'lock-closed-outline', close),
      side === 'seeker' &&
        (conversation.blockedByMe
          ? option('unblock', 'eye-outline', unblock)
          : option('block', 'ban-outline', block)),
      option('report', 'flag-outline', () =>
        navigation.navigate('Report', { targetType: 'conversation', targetId: id }),
      ),
    ]);
    chosen?.();
  }

  return { openMenu, reopen, unblock };
}
