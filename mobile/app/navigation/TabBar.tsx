import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { CountBadge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TEXT_SCALE } from '@/components/ui/textScale';
import { useTranslation } from '@/lib/i18n';
import { shadows } from '@/lib/theme/palette';
import { useUnreadTotal } from '@/stores/unread';
import type { TabName } from '../routes';

const icons: Record<TabName, [selected: IconName, idle: IconName]> = {
  Jobs: ['briefcase', 'briefcase-outline'],
  Applications: ['paper-plane', 'paper-plane-outline'],
  Messages: ['chatbubbles', 'chatbubbles-outline'],
  Learn: ['book', 'book-outline'],
  Me: ['person', 'person-outline'],
  Candidates: ['people', 'people-outline'],
  MyJobs: ['briefcase', 'briefcase-outline'],
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadTotal();
  return (
    <View
      className="rounded-t-[20px] bg-surface"
      style={[shadows.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center px-1">
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const selected = index === state.index;
          const label = t(`tab.${name}`);
          const count = name === 'Messages' ? unread : 0;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={selected}
              aria-label={count > 0 ? t('tab.unread', { name: label, count }) : label}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              className="min-h-14 grow basis-0 flex-col-reverse items-center justify-center gap-0.5 px-0.5 pb-1.5 pt-2 active:opacity-60 web:min-w-fit"
            >
              {/* The label comes first, so that the count reads after it. */}
              <Text
                variant={selected ? 'tag' : 'caption'}
                tone={selected ? 'link' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={TEXT_SCALE.bars}
              >
                {label}
              </Text>
              <View>
                <Icon
                  name={icons[name][selected ? 0 : 1]}
                  size={24}
                  color={selected ? 'link' : 'muted'}
                />
                <View className="absolute -top-1.5 left-3.5 w-12 items-start">
                  <CountBadge count={count} />
                </View>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
