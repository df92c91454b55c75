import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';

/** A section on a card of its own. */
export function Panel({ children, ...section }: ComponentProps<typeof Section>): ReactElement {
  return (
    <Card>
      <Section {...section}>
        <View className="gap-3 pt-1">{children}</View>
      </Section>
    </Card>
  );
}
