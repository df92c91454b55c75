import type { Conversation } from '@art-jobs/contract/chat/schemas';
import { contactKinds } from '@art-jobs/contract/chat/vocabulary';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { chooseAction, confirm } from '@/components/ui/dialogs';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TEXT_SCALE } from '@/components/ui/textScale';
import { useChatClient } from '@/lib/features/chat/accountClient';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/stores/toast';
import { contactIcons } from '../cards/ContactCard';
import { useOpenSheet } from '../sheets/openSheet';

const icons = {
  replies: 'chatbubble-ellipses-outline',
  invite: 'calendar-outline',
  job: 'briefcase-outline',
  resume: 'document-text-outline',
  contact: 'call-outline',
  decline: 'close-circle-outline',
} satisfies Record<string, IconName>;
type Tool = keyof typeof icons;

const toolsOf: Record<Conversation['side'], Tool[]> = {
  seeker: ['replies', 'resume', 'contact', 'decline'],
  employer: ['replies', 'invite', 'job', 'contact', 'decline'],
};

/** The steps of a hire, one tap away. */
export function Tools({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useChatClient();
  const openSheet = useOpenSheet();

  async function sendResume(): Promise<void> {
    const agreed = await confirm({
      icon: 'document-text-outline',
      title: t('chat.resume.sendTitle'),
      message: t('chat.resume.sendMessage', { name: conversation.institution.name }),
      confirmLabel: t('chat.composer.send'),
    });
    if (agreed) void outbox.add(conversation.id, { type: 'resume' });
  }

  async function askForContact(): Promise<void> {
    if (!conversation.canExchangeContact) return toast(t('chat.contact.tooEarly'), 'neutral');
    const kind = await chooseAction(
      t('chat.contact.choose'),
      contactKinds.map((value) => ({
        value,
        icon: contactIcons[value],
        label: t(`chat.contact.kind.${value}`),
      })),
    );
    if (kind) openSheet({ name: 'contact', kind });
  }

  function run(tool: Tool): void {
    if (tool === 'resume') void sendResume();
    else if (tool === 'contact') void askForContact();
    else openSheet({ name: tool });
  }

  return (
    <View className="flex-row">
      {toolsOf[conversation.side].map((tool) => (
        <Pressable
          key={tool}
          role="button"
          onPress={() => run(tool)}
          className="min-h-11 flex-1 items-center justify-center gap-0.5 rounded-button py-1 active:bg-sunken"
        >
          <Icon name={icons[tool]} color="link" />
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={TEXT_SCALE.bars}
            className="max-w-full text-center"
          >
            {t(`chat.tools.${tool}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
