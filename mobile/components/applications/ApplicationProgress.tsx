import type { ApplicationState } from '@art-jobs/contract/vocabulary';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n';

const path: ApplicationState[] = ['sent', 'viewed', 'interview', 'hired'];

/** How far an application has come. One that has ended without a hire has no track. */
export function ApplicationProgress({ state }: { state: ApplicationState }): ReactElement {
  const { t } = useTranslation();
  const reached = path.indexOf(state);
  const fill = state === 'hired' ? 'bg-bar-success' : 'bg-primary';
  return (
    <View className="gap-1.5">
      {reached >= 0 && (
        <View aria-hidden className="flex-row gap-1">
          {path.map((step, index) => (
            <View
              key={step}
              className={clsx('h-1 flex-1 rounded-full', index <= reached ? fill : 'bg-line')}
            />
          ))}
        </View>
      )}
      <Text tone={state === 'hired' ? 'success' : 'ink'}>{t(`applications.status.${state}`)}</Text>
    </View>
  );
}
