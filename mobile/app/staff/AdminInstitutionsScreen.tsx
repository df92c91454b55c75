import type { ReviewQueueQuery } from '@art-jobs/contract/institutions/schemas';
import { verifyStates } from '@art-jobs/contract/vocabulary';
import { useState, type ReactElement } from 'react';
import { QueueScreen } from '@/components/admin/QueueScreen';
import { ReviewCard } from '@/components/admin/ReviewCard';
import { SearchBar } from '@/components/ui/SearchBar';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { useTranslation } from '@/lib/i18n';
import { useDebounced } from '@/lib/useDebounced';

export function AdminInstitutionsScreen(): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<ReviewQueueQuery['state']>('pending');
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed);
  const queue = usePagedQuery('GET /admin/institutions', { query: { state, q } }, { persist: !q });
  const states = [
    ...verifyStates.map((value) => ({
      value,
      label: t(value === 'pending' ? 'admin.review.pending' : `verifyState.${value}`),
    })),
    { value: 'suspended' as const, label: t('institutions.suspended') },
  ];

  return (
    <QueueScreen
      title={t('admin.section.AdminInstitutions')}
      query={queue}
      renderItem={(institution) => <ReviewCard institution={institution} />}
      toolbar={
        <>
          <SearchBar value={typed} onChangeText={setTyped} placeholder={t('admin.review.search')} />
          <SegmentedTabs options={states} value={state} onChange={setState} />
        </>
      }
    />
  );
}
