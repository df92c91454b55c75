import { experienceKinds } from '@art-jobs/contract/seekers/rules';
import { useState, type ReactElement } from 'react';
import { BioEditor } from '@/components/portfolio/BioEditor';
import { ExperienceEditor } from '@/components/portfolio/ExperienceEditor';
import { IdentityEditor } from '@/components/portfolio/IdentityEditor';
import { ShareSheet } from '@/components/portfolio/ShareSheet';
import { WorksEditor } from '@/components/portfolio/WorksEditor';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useOwnPortfolio } from '@/lib/features/seekers/ownPortfolio';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import type { ScreenProps } from '../routes';

export function PortfolioScreen({ navigation }: ScreenProps<'Portfolio'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const query = useOwnPortfolio();
  const [isSharing, setSharing] = useState(false);

  const actions = (
    <>
      <Button
        variant="secondary"
        icon="eye-outline"
        label={t('portfolio.preview')}
        className="flex-1"
        onPress={() => navigation.navigate('CandidateProfile', { userId: me.id })}
      />
      <Button
        icon="share-outline"
        label={t('common.share')}
        className="flex-1"
        onPress={() => setSharing(true)}
      />
    </>
  );

  return (
    <Screen title={t('portfolio.title')} footer={query.data && actions}>
      <QueryState query={query}>
        {(portfolio) => (
          <>
            {me.seeker?.visible === false && (
              <Notice
                icon="eye-off-outline"
                message={t('portfolio.hiddenNotice')}
                action={{
                  label: t('privacy.title'),
                  onPress: () => navigation.navigate('Privacy'),
                }}
              />
            )}
            <IdentityEditor portfolio={portfolio} />
            <WorksEditor works={portfolio.works} />
            <BioEditor bio={portfolio.bio} />
            {experienceKinds.map((kind) => (
              <ExperienceEditor key={kind} kind={kind} experiences={portfolio.experiences} />
            ))}
            {isSharing && <ShareSheet portfolio={portfolio} onClose={() => setSharing(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
