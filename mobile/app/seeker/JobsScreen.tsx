import { jobTabs } from '@art-jobs/contract/jobs/states';
import { limits } from '@art-jobs/contract/limits';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActiveFilters } from '@/components/jobs/ActiveFilters';
import { FilterSheet } from '@/components/jobs/FilterSheet';
import { JobList } from '@/components/jobs/JobList';
import { StillLookingPrompt } from '@/components/seekers/StillLookingPrompt';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchBar } from '@/components/ui/SearchBar';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { countFilters, useJobFeed } from '@/lib/features/jobs/useJobFeed';
import { formatCity } from '@/lib/format/city';
import { formatSalary } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { useAppNavigation } from '../navigation/navigationRef';

export function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { seeker } = useMe();
  const feed = useJobFeed();
  const [isFiltering, setFiltering] = useState(false);
  const count = countFilters(feed.filters);

  const expectations = seeker
    ? [t(`discipline.${seeker.discipline}`), formatCity(seeker.city), formatSalary(seeker)]
    : [];
  const reset = { label: t('jobs.resetFilters'), onPress: feed.reset };
  const seeLatest = { label: t('jobs.seeLatest'), onPress: () => feed.setTab('latest') };
  const widen = feed.tab === 'recommended' ? seeLatest : undefined;

  return (
    <Screen
      scroll={false}
      title={t('tab.Jobs')}
      subtitle={expectations.join(' · ')}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={t('jobs.editExpectations')}
            onPress={() => navigate('Expectations')}
          />
          <IconButton
            icon="bookmark-outline"
            label={t('jobs.saved.title')}
            onPress={() => navigate('SavedJobs')}
          />
        </>
      }
      toolbar={
        <>
          <SearchBar
            value={feed.search}
            onChangeText={feed.setSearch}
            placeholder={t('jobs.search')}
            maxLength={limits.searchQuery}
          />
          <View className="flex-row flex-wrap items-center gap-x-2">
            <SegmentedTabs
              className="grow"
              options={jobTabs.map((value) => ({ value, label: t(`jobs.tab.${value}`) }))}
              value={feed.tab}
              onChange={feed.setTab}
            />
            <Chip
              icon="options-outline"
              label={count > 0 ? t('jobs.filters.counted', { count }) : t('jobs.filters.title')}
              selected={count > 0}
              onPress={() => setFiltering(true)}
            />
          </View>
        </>
      }
    >
      <JobList
        key={feed.listKey}
        query={feed.jobs}
        header={
          <>
            <ActiveFilters filters={feed.filters} onChange={feed.setFilters} />
            <StillLookingPrompt className="mb-2" />
          </>
        }
        empty={{ icon: 'search', title: t('jobs.empty'), action: feed.isNarrowed ? reset : widen }}
      />
      {isFiltering && (
        <FilterSheet
          filters={feed.filters}
          onApply={feed.setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}
