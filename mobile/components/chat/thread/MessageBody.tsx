import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Text } from '@/components/ui/Text';
import { isStored, type Row } from '@/lib/features/chat/rows';
import { contentPreview } from '@/lib/features/chat/wording';
import { ContactCard } from '../cards/ContactCard';
import { InviteCard } from '../cards/InviteCard';
import { JobCard } from '../cards/JobCard';
import { ResumeCard } from '../cards/ResumeCard';
import { UnsentCard } from '../cards/UnsentCard';
import { ImageBubble } from './ImageBubble';

interface MessageBodyProps {
  row: Row;
  closed: boolean;
  onMenu: () => void;
}

export function MessageBody({ row, closed, onMenu }: MessageBodyProps): ReactElement {
  const { key, source, isMine, endsRun } = row;
  const content = isStored(source) ? source : source.content;

  // The list recycles rows, so whatever holds state is keyed by its message.
  if (content.type === 'image') return <ImageBubble key={key} source={source} onMenu={onMenu} />;
  if (isStored(source)) {
    const props = { isMine, closed, onMenu };
    // A block or a deletion closes the chat, and changes what a card may show: it loads anew.
    const cardKey = `${key} ${closed}`;
    if (source.type === 'resume') return <ResumeCard key={cardKey} message={source} {...props} />;
    if (source.type === 'job') return <JobCard key={cardKey} message={source} {...props} />;
    if (source.type === 'invite') return <InviteCard key={cardKey} message={source} {...props} />;
    if (source.type === 'contact') return <ContactCard key={cardKey} message={source} {...props} />;
  } else if (source.content.type !== 'text') {
    return <UnsentCard content={source.content} onMenu={onMenu} />;
  }

  return (
    <Pressable
      role="button"
      onPress={onMenu}
      onLongPress={onMenu}
      className={clsx(
        'min-h-11 min-w-11 max-w-[80%] justify-center rounded-card px-3.5 py-2 active:opacity-80',
        isMine ? 'bg-primary' : 'bg-sunken',
        endsRun && (isMine ? 'rounded-br-[6px]' : 'rounded-bl-[6px]'),
      )}
    >
      <Text variant="prose" tone={isMine ? 'on-primary' : 'ink'}>
        {content.type === 'text' ? content.body : contentPreview(content)}
      </Text>
    </Pressable>
  );
}
