import type { ReactElement } from 'react';
import { useSeekerSearch } from '@/components/candidates/useSeekerSearch';
import { SeekerCard } from '@/components/seekers/SeekerCard';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '../routes';

export function SeekerSearchScreen({ navigation }: ScreenProps<'SeekerSearch'>): ReactElement {
  const { t } = useTranslation();
  const { controls, list } = useSeekerSearch();

  return (
    <Screen title={t('candidates.search')} scroll={false} toolbar={controls}>
      <PagedList
        {...list}
        renderItem={(seeker) => (
          <SeekerCard
            seeker={seeker}
            onPress={() => navigation.navigate('CandidateProfile', { userId: seeker.userId })}
          />
        )}
      />
    </Screen>
  );
}
