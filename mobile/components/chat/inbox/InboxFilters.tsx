import { inboxFilters } from '@art-jobs/contract/chat/vocabulary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { chooseAction } from '@/components/ui/dialogs';
import { SearchBar } from '@/components/ui/SearchBar';
import type { InboxView } from '@/lib/features/chat/useInbox';
import { useInboxJobs } from '@/lib/features/chat/useInboxJobs';
import { useTranslation } from '@/lib/i18n';

interface InboxFiltersProps {
  view: InboxView;
  onChange: (view: InboxView) => void;
}

export function InboxFilters({ view, onChange }: InboxFiltersProps): ReactElement {
  const { t } = useTranslation();
  const jobs = useInboxJobs();
  const chosenJob = jobs.find(({ id }) => id === view.jobId);

  async function chooseJob(): Promise<void> {
    const chosen = await chooseAction<{ jobId?: string }>(t('chat.inbox.chooseJob'), [
      { value: { jobId: undefined }, label: t('chat.inbox.anyJob'), selected: !chosenJob },
      ...jobs.map(({ id, label }) => ({
        value: { jobId: id },
        label,
        selected: id === view.jobId,
      })),
    ]);
    if (chosen) onChange({ ...view, ...chosen });
  }

  return (
    <View>
      <SearchBar
        value={view.q}
        onChangeText={(q) => onChange({ ...view, q })}
        placeholder={t('chat.inbox.search')}
      />
      <View
        role="group"
        aria-label={t('chat.inbox.filters')}
        className="-mb-1 mt-1 flex-row flex-wrap gap-x-2"
      >
        {inboxFilters.map((filter) => (
          <Chip
            key={filter}
            role="checkbox"
            label={t(`chat.inbox.${filter}`)}
            selected={view.filter === filter}
            onPress={() =>
              onChange({ ...view, filter: view.filter === filter ? undefined : filter })
            }
          />
        ))}
        <Chip
          label={chosenJob?.label ?? t('chat.inbox.job')}
          selected={chosenJob !== undefined}
          trailingIcon="chevron-down"
          onPress={chooseJob}
        />
      </View>
    </View>
  );
}
