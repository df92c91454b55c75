import type { LearningItem } from '@art-jobs/contract/learning/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LearningFacts } from '@/components/learning/LearningFacts';
import { Picture } from '@/components/media/Picture';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDailyLearning } from '@/lib/features/learning/useDailyLearning';
import { useTranslation } from '@/lib/i18n';
import { useAppNavigation } from '../navigation/navigationRef';

function LearningCard({ item }: { item: LearningItem }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card flush onPress={() => navigation.navigate('LearningItem', { itemId: item.id })}>
      <View className="aspect-video">
        <Picture url={item.coverUrl} />
      </View>
      <View className="gap-2 p-4">
        <Text variant="heading">{item.title}</Text>
        <Text tone="muted" numberOfLines={2}>
          {item.body.replace(/\s+/g, ' ')}
        </Text>
        <LearningFacts item={item} />
      </View>
    </Card>
  );
}

export function LearnScreen(): ReactElement {
  const { t } = useTranslation();
  const items = useDailyLearning();
  const isFallback = items.items?.[0]?.timing === 'past';
  return (
    <Screen scroll={false} title={t('learning.title')} subtitle={t('learning.subtitle')}>
      <PagedList
        query={items}
        keyOf={(item) => item.id}
        renderItem={(item) => <LearningCard item={item} />}
        header={isFallback ? <Notice className="mb-3" message={t('learning.lastWeek')} /> : null}
        empty={{
          icon: 'book-outline',
          title: t('learning.empty'),
          message: t('learning.emptyHint'),
        }}
      />
    </Screen>
  );
}
