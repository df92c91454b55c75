import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/lib/theme/palette';
import { useToast } from '@/stores/toast';
import { Icon } from './Icon';
import { Text } from './Text';
import { tones } from './tones';
import { TopLayer } from './TopLayer';

const looks = {
  success: { icon: 'checkmark-circle', durationMs: 2500 },
  neutral: { icon: 'information-circle', durationMs: 3500 },
  danger: { icon: 'alert-circle', durationMs: 5000 },
} as const;

export function ToastHost(): ReactElement | null {
  const current = useToast((state) => state.current);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!current) return;
    AccessibilityInfo.announceForAccessibility(current.message);
    const hide = (): void => useToast.setState({ current: undefined });
    const timer = setTimeout(hide, looks[current.tone].durationMs);
    return () => clearTimeout(timer);
  }, [current]);

  if (!current) return null;
  return (
    <TopLayer>
      <View
        className="absolute inset-x-0 z-[10000] items-center px-6"
        style={{ top: top + 6, pointerEvents: 'none' }}
      >
        <View
          role="alert"
          className="max-w-md flex-row items-center gap-2 rounded-card border border-line bg-surface px-4 py-3"
          style={shadows.floating}
        >
          <Icon name={looks[current.tone].icon} color={tones[current.tone].text} />
          <Text variant="label" className="shrink">
            {current.message}
          </Text>
        </View>
      </View>
    </TopLayer>
  );
}
