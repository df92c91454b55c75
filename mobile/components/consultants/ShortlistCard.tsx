import type { ConsultantRequest } from '@art-jobs/contract/consultants/schemas';
import type { SeekerCard as Seeker } from '@art-jobs/contract/seekers/profile';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '@/app/navigation/navigationRef';
import { SeekerCard } from '@/components/seekers/SeekerCard';
import { Button } from '@/components/ui/Button';
import type { RequestHandle } from '@/lib/features/consultants/useRequest';
import { useTranslation } from '@/lib/i18n';

interface ShortlistCardProps extends Omit<RequestHandle, 'query'> {
  seeker: Seeker;
  request: ConsultantRequest;
}

/** A seeker whom the consultant can put on the shortlist, or take off it. */
export function ShortlistCard({
  seeker,
  request: { id: requestId, shortlist },
  change,
  isChanging,
}: ShortlistCardProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { userId, displayName: name } = seeker;
  const isListed = shortlist.includes(userId);
  const toggled = isListed ? shortlist.filter((id) => id !== userId) : [...shortlist, userId];
  return (
    <SeekerCard seeker={seeker}>
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          size="small"
          label={t('consultants.viewProfile')}
          aria-label={t('consultants.viewProfileOf', { name })}
          className="flex-1"
          onPress={() => navigate('CandidateProfile', { userId, requestId })}
        />
        <Button
          variant={isListed ? 'dangerSoft' : 'secondary'}
          size="small"
          icon={isListed ? 'remove' : 'add'}
          label={t(isListed ? 'common.remove' : 'common.add')}
          aria-label={t(isListed ? 'consultants.removeOne' : 'consultants.addOne', { name })}
          // A save sends the whole list, so the next must start from its result.
          disabled={isChanging}
          className="flex-1"
          onPress={() => change({ shortlist: toggled })}
        />
      </View>
    </SeekerCard>
  );
}
