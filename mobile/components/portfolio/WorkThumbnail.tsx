import type { WorkItem } from '@art-jobs/contract/seekers/portfolio';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/media/Picture';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/i18n';

/** What a screen reader calls a work. */
export function workLabel({ kind, caption }: WorkItem, index: number): string {
  const name = t(`portfolio.workName.${kind}`, { number: index + 1 });
  return caption ? `${name}: ${caption}` : name;
}

export function WorkThumbnail({ work }: { work: WorkItem }): ReactElement {
  return (
    <View className="pointer-events-none aspect-square w-full items-center justify-center overflow-hidden rounded-input bg-sunken">
      <Picture url={work.thumbUrl} />
      {work.kind === 'video' && (
        <View className="rounded-full bg-black/60 p-2">
          <Icon name="play" color="on-primary" />
        </View>
      )}
      {work.caption ? (
        <View className="absolute inset-x-0 bottom-0 bg-black/60 px-1.5 py-0.5">
          <Text variant="caption" tone="on-primary" numberOfLines={1}>
            {work.caption}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
