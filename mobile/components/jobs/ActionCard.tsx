import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';

interface ActionCardProps {
  onPress: () => void;
  children: ReactNode;
  /** Small buttons, in a row under a line. */
  actions?: ReactNode;
}

/** A card that opens something, and has buttons of its own at its foot. */
export function ActionCard({ onPress, children, actions }: ActionCardProps): ReactElement {
  return (
    <Card flush>
      <Pressable role="button" onPress={onPress} className="gap-3 p-4 active:opacity-70">
        {children}
      </Pressable>
      {actions ? (
        <View className="flex-row flex-wrap items-center justify-end border-t border-line px-2">
          {actions}
        </View>
      ) : null}
    </Card>
  );
}
