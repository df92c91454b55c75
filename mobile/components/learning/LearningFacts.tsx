import type { LearningItem } from '@art-jobs/contract/learning/schemas';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { formatDate } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';

export function LearningFacts({ item }: { item: LearningItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Badge
        label={
          item.timing === 'today' ? t('learning.today') : formatDate(parseISO(item.publishDate))
        }
      />
      {item.timing === 'scheduled' && (
        <Badge tone="warning" label={t('admin.learning.scheduled')} />
      )}
      {item.discipline && <Badge label={t(`discipline.${item.discipline}`)} />}
      {item.videoUrl && <Badge icon="play" label={t('learning.video')} />}
      {item.readAt && <Badge tone="success" icon="checkmark" label={t('learning.read')} />}
    </View>
  );
}
