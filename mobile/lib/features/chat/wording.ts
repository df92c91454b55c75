import type { Message } from '@art-jobs/contract/chat/messages';
import type { Conversation } from '@art-jobs/contract/chat/schemas';
import { isToday } from 'date-fns/isToday';
import { formatDay, formatTime } from '@/lib/format/time';
import { t } from '@/lib/i18n';
import type { OutgoingContent } from './accountClient';

type Parties = Pick<Conversation, 'side' | 'peer' | 'institution'>;

export function peerName({ peer }: Pick<Parties, 'peer'>): string {
  return peer.deleted ? t('common.deletedUser') : peer.displayName;
}

/** Who a recruiter is: `Jinjiang Music School · Principal`. Nothing for a seeker. */
export function peerAffiliation({ side, peer, institution }: Parties): string {
  return side === 'seeker' ? [institution.name, peer.title].filter(Boolean).join(' · ') : '';
}

/** The line that stands for an event or an erased message. Undefined for any other message. */
export function noticeText(message: Message, isMine: boolean): string | undefined {
  const recalled = t(isMine ? 'chat.message.recalledByMe' : 'chat.message.recalled');
  if (message.type === 'event') {
    const { kind, targetType } = message.meta;
    if (kind === 'recalled') return recalled;
    return t(`chat.event.${targetType === 'invite' ? 'invite' : 'contact'}.${kind}`);
  }
  if (message.type !== 'text') return undefined;
  if (message.meta.recalled) return recalled;
  return message.meta.removed ? t('chat.message.removed') : undefined;
}

export function contentPreview(content: Message | OutgoingContent): string {
  if (content.type === 'event') return '';
  if (content.type !== 'text') return t(`chat.preview.${content.type}`);
  return content.body.replace(/\s+/g, ' ').trim();
}

/** A message in one line, for the inbox and the banner. */
export function messagePreview(message: Message, isMine: boolean): string {
  return noticeText(message, isMine) ?? contentPreview(message);
}

export function inboxTime(moment: string): string {
  return isToday(moment) ? formatTime(moment) : formatDay(moment);
}
