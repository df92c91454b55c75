import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigationRef } from '@/app/navigation/navigationRef';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Push } from '@/lib/features/push/PushGateway';
import { useTranslation } from '@/lib/i18n';
import { haptic } from '@/lib/platform/haptics';
import { shadows } from '@/lib/theme/palette';

const SHOWN_MS = 6000;

interface PushBannerProps {
  push: Push;
  onDismiss: () => void;
}

export function PushBanner({ push, onDismiss }: PushBannerProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(-120));
  const label = t('chat.banner.open', { name: push.title, text: push.body });

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(translateY, { toValue: 0, duration: 200, useNativeDriver }).start();
    AccessibilityInfo.announceForAccessibility(label);
    haptic('tap');
    const timer = setTimeout(onDismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [push, label, translateY, onDismiss]);

  function open(): void {
    onDismiss();
    navigationRef.navigate('Conversation', { conversationId: push.conversationId });
  }

  return (
    <View className="absolute w-full max-w-md self-center px-2" style={{ top: top + 8 }}>
      <Animated.View style={{ transform: [{ translateY }] }}>
        <View
          role="alert"
          className="flex-row items-center rounded-card border border-outline/50 bg-surface pr-1"
          style={shadows.floating}
        >
          <Pressable
            role="button"
            aria-label={label}
            onPress={open}
            className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-70"
          >
            <Avatar name={push.title} size={40} />
            <View className="flex-1">
              <Text variant="label" numberOfLines={1}>
                {push.title}
              </Text>
              <Text tone="muted" numberOfLines={2}>
                {push.body}
              </Text>
            </View>
          </Pressable>
          <IconButton
            icon="close"
            color="muted"
            label={t('chat.banner.dismiss')}
            onPress={onDismiss}
          />
        </View>
      </Animated.View>
    </View>
  );
}
