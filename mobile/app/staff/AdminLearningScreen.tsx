import type { ReactElement } from 'react';
import { QueueScreen } from '@/components/admin/QueueScreen';
import { LearningFacts } from '@/components/learning/LearningFacts';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '../routes';

export function AdminLearningScreen({ navigation }: ScreenProps<'AdminLearning'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueueScreen
      title={t('admin.section.AdminLearning')}
      query={usePagedQuery('GET /admin/learning', {}, { persist: true })}
      actions={
        <IconButton
          icon="add"
          label={t('admin.learning.add')}
          onPress={() => navigation.navigate('AdminLearningForm')}
        />
      }
      renderItem={(item) => (
        <Card
          className="gap-2"
          onPress={() => navigation.navigate('AdminLearningForm', { itemId: item.id })}
        >
          <Text variant="subheading">{item.title}</Text>
          <LearningFacts item={item} />
        </Card>
      )}
    />
  );
}
