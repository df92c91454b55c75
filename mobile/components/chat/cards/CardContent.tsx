import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/lib/api/errorText';

interface CardContentProps {
  /** Why there is nothing to show. */
  error: unknown;
  children: ReactNode;
}

/** A card's content, in a box that has its height while it is still loading. */
export function CardContent({ error, children }: CardContentProps): ReactElement {
  return (
    <View className="min-h-[70px] justify-center gap-0.5">
      {children ??
        (error ? (
          <Text tone="muted">{errorText(error)}</Text>
        ) : (
          <>
            <View className="my-1 h-4 w-2/5 rounded-full bg-sunken" />
            <View className="my-1 h-3 w-4/5 rounded-full bg-sunken" />
            <View className="my-1 h-3 w-3/5 rounded-full bg-sunken" />
          </>
        ))}
    </View>
  );
}
