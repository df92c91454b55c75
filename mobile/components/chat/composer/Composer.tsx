import { limits } from '@art-jobs/contract/limits';
import { cleanText, codePointLength } from '@art-jobs/contract/typed';
import { useRef, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/textScale';
import { problemText } from '@/lib/api/errorText';
import { useChatClient } from '@/lib/features/chat/accountClient';
import { checkText } from '@/lib/features/chat/messageText';
import { useMessageDraft } from '@/lib/features/chat/useMessageDraft';
import { pickMedia } from '@/lib/features/media/pickMedia';
import { useTranslation } from '@/lib/i18n';
import { useColors } from '@/lib/theme/useColors';
import { useComposerInput } from './useComposerInput';

const PHOTOS_AT_ONCE = 9;
const COUNTER_FROM = limits.message - 200;

/** The text lives in the draft store, so a keystroke draws nothing but this. */
export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const { outbox, typing } = useChatClient();
  const [text, setText] = useMessageDraft(conversationId);
  const input = useRef<TextInput>(null);
  const checked = checkText(text);
  const problem = checked.ok ? undefined : checked.problems.body;
  const length = codePointLength(cleanText(text));

  function type(next: string): void {
    setText(next);
    if (next.length > text.length) typing.announce(conversationId);
  }

  function send(): void {
    if (!checked.ok) return;
    void outbox.add(conversationId, { type: 'text', body: checked.value });
    setText('');
    input.current?.focus();
  }

  async function sendPhotos(): Promise<void> {
    for (const file of await pickMedia(['image'], PHOTOS_AT_ONCE)) {
      void outbox.add(conversationId, { type: 'image', file });
    }
  }

  return (
    <View className="gap-1">
      {length > COUNTER_FROM && (
        <Text variant="caption" tone={problem ? 'danger' : 'muted'} className="px-2 text-right">
          {problem && `${problemText(problem)} · `}
          {t('chat.composer.length', { length, max: limits.message })}
        </Text>
      )}
      <View className="flex-row items-end gap-1.5">
        <IconButton
          icon="image-outline"
          color="muted"
          label={t('chat.composer.photo')}
          onPress={sendPhotos}
        />
        <TextInput
          ref={input}
          multiline
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.placeholder')}
          placeholderTextColor={useColors().hint}
          value={text}
          onChangeText={type}
          className="max-h-36 min-h-11 min-w-0 flex-1 rounded-[22px] bg-sunken px-4 py-[11px] text-[16px] leading-[22px] text-ink web:outline-none"
          {...useTextScale()}
          {...useComposerInput(input, text, send)}
        />
        <IconButton
          filled
          icon="arrow-up"
          label={t('chat.composer.send')}
          disabled={!checked.ok}
          onPress={send}
        />
      </View>
    </View>
  );
}
