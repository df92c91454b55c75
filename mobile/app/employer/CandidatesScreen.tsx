import { useState, type ReactElement } from 'react';
import { CandidateList } from '@/components/candidates/CandidateList';
import { SeekerFilters, type SeekerFilter } from '@/components/candidates/SeekerFilters';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { useAppNavigation } from '../navigation/navigationRef';

export function CandidatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { verifyState = 'pending', suspended } = useMe().membership?.institution ?? {};
  const [filter, setFilter] = useState<SeekerFilter>({});

  if (verifyState !== 'approved' || suspended) {
    return (
      <Screen title={t('candidates.title')}>
        <EmptyState
          icon="shield-checkmark-outline"
          tone={verifyState === 'pending' ? 'warning' : 'danger'}
          title={suspended ? t('candidates.suspended') : t(`verifyState.${verifyState}`)}
          message={suspended ? undefined : t('candidates.unverified')}
          action={{
            label: t('candidates.seeVerification'),
            onPress: () => navigate('Verification'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('candidates.title')}
      subtitle={t('candidates.subtitle')}
      scroll={false}
      actions={
        <IconButton
          icon="search"
          label={t('candidates.search')}
          onPress={() => navigate('SeekerSearch')}
        />
      }
      toolbar={<SeekerFilters value={filter} onChange={setFilter} />}
    >
      <CandidateList filter={filter} onClearFilter={() => setFilter({})} />
    </Screen>
  );
}
