import type { ReactElement } from 'react';
import type { OutgoingContent } from '@/lib/features/chat/accountClient';
import { useTranslation } from '@/lib/i18n';
import { Appointment } from './Appointment';
import { CardFrame } from './CardFrame';
import { contactIcons } from './ContactCard';

interface UnsentCardProps {
  content: OutgoingContent;
  onMenu: () => void;
}

/** A card in the outbox. The server fills it in once it is sent. */
export function UnsentCard({ content, onMenu }: UnsentCardProps): ReactElement {
  const { t } = useTranslation();
  switch (content.type) {
    case 'invite':
      return (
        <CardFrame icon="calendar" title={t('chat.invite.title')} onMenu={onMenu}>
          <Appointment at={content.meta.at} place={content.meta.place} />
        </CardFrame>
      );
    case 'contact':
      return (
        <CardFrame
          icon={contactIcons[content.meta.kind]}
          title={t(`chat.contact.title.${content.meta.kind}`)}
          onMenu={onMenu}
        />
      );
    case 'job':
      return <CardFrame icon="briefcase" title={t('chat.job.title')} onMenu={onMenu} />;
    default:
      return <CardFrame icon="document-text" title={t('chat.resume.title')} onMenu={onMenu} />;
  }
}
