import type { ConsultantRequestDetail } from '@art-jobs/contract/consultants/schemas';
import type { SeekerCard } from '@art-jobs/contract/seekers/profile';
import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSeekerSearch } from '@/components/candidates/useSeekerSearch';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Text } from '@/components/ui/Text';
import type { RequestHandle } from '@/lib/features/consultants/useRequest';
import { useTranslation } from '@/lib/i18n';
import { RequestCard } from './RequestCard';
import { ShortlistCard } from './ShortlistCard';

const TWO_PANES_FROM = 860;

interface WorkbenchProps extends Omit<RequestHandle, 'query'> {
  request: ConsultantRequestDetail;
}

/** A claimed request and the search for it: side by side in a wide window, else as two tabs. */
export function Workbench(props: WorkbenchProps): ReactElement {
  const { t } = useTranslation();
  const { request } = props;
  const { discipline, city } = request.job;
  const search = useSeekerSearch(request.id, { discipline, city });
  const isWide = useWindowDimensions().width >= TWO_PANES_FROM;
  const [tab, setTab] = useState<'search' | 'shortlist'>('search');
  const shortlistTitle = t('consultants.shortlist', { number: request.seekers.length });
  const cardOf = (seeker: SeekerCard): ReactElement => (
    <ShortlistCard key={seeker.userId} seeker={seeker} {...props} />
  );

  const panes = {
    shortlist: (
      <ScrollView className="flex-1" contentContainerClassName="gap-4 p-4">
        <RequestCard forStaff request={request} />
        <Section title={shortlistTitle}>
          {request.seekers.map(cardOf)}
          {request.seekers.length === 0 && (
            <Text tone="muted">{t('consultants.emptyShortlist')}</Text>
          )}
        </Section>
      </ScrollView>
    ),
    search: (
      <View className="flex-1">
        <View className="gap-1 px-4 pt-4">{search.controls}</View>
        <PagedList {...search.list} renderItem={cardOf} />
      </View>
    ),
  };

  return isWide ? (
    <View className="flex-1 flex-row">
      {panes.shortlist}
      {panes.search}
    </View>
  ) : (
    <>
      <SegmentedTabs
        className="mx-4 mt-3"
        options={[
          { value: 'search', label: t('consultants.find') },
          { value: 'shortlist', label: shortlistTitle },
        ]}
        value={tab}
        onChange={setTab}
      />
      {panes[tab]}
    </>
  );
}
