import type { ReactElement } from 'react';
import { PortfolioView } from '@/components/portfolio/PortfolioView';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useStartChat } from '@/lib/features/chat/useStartChat';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import type { ScreenProps } from '../routes';

/** For an employer or staff, and as her own preview. */
export function CandidateProfileScreen({
  navigation,
  route,
}: ScreenProps<'CandidateProfile'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { userId, requestId, jobId } = route.params;
  const query = useApiQuery('GET /seekers/:userId', { params: { userId }, query: { requestId } });
  const { startChat, isStarting } = useStartChat();
  const isPreview = userId === me.id;
  const canAct = query.data !== undefined && !isPreview && me.membership !== null;

  return (
    <Screen
      title={t(isPreview ? 'portfolio.preview' : 'candidates.profile')}
      actions={
        canAct && (
          <IconButton
            icon="flag-outline"
            color="muted"
            label={t('candidates.report')}
            onPress={() =>
              navigation.navigate('Report', { targetType: 'seeker', targetId: userId })
            }
          />
        )
      }
      footer={
        canAct && (
          <Button
            icon="chatbubble-ellipses-outline"
            label={t('candidates.chat')}
            loading={isStarting}
            className="flex-1"
            onPress={() => startChat({ seekerId: userId, jobId })}
          />
        )
      }
    >
      <QueryState query={query}>
        {({ colleagues, ...portfolio }) => (
          <>
            {isPreview && <Notice icon="eye-outline" message={t('portfolio.previewHint')} />}
            {colleagues.length > 0 && (
              <Notice
                icon="people-outline"
                message={t('candidates.colleagues', {
                  count: colleagues.length,
                  names: colleagues
                    .map(({ displayName }) => displayName)
                    .join(t('candidates.nameSeparator')),
                })}
              />
            )}
            <PortfolioView portfolio={portfolio} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
