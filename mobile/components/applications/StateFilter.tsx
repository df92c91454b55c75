import type { ApplicantCounts } from '@art-jobs/contract/jobs/schemas';
import {
  applicationStates,
  type ApplicationState,
  type PublicRole,
} from '@art-jobs/contract/vocabulary';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { countApplicants } from '@/lib/features/applications/countApplicants';
import { useTranslation } from '@/lib/i18n';
import { applicationStateName } from './ApplicationBadge';

interface StateFilterProps {
  side: PublicRole;
  value: ApplicationState | undefined;
  onChange: (state: ApplicationState | undefined) => void;
  counts?: ApplicantCounts;
}

export function StateFilter({ side, value, onChange, counts }: StateFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4">
      <View
        role="radiogroup"
        aria-label={t('applications.byState')}
        className="flex-row gap-2 px-4"
      >
        {[undefined, ...applicationStates].map((state) => {
          const name = state ? applicationStateName(state, side) : t('common.all');
          const count = counts && (state ? counts[state] : countApplicants(counts));
          return (
            <Chip
              key={state ?? 'all'}
              role="radio"
              label={count ? `${name} ${count}` : name}
              selected={state === value}
              onPress={() => onChange(state)}
            />
          );
        })}
      </View>
    </ScrollView>
  );
}
