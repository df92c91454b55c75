import type { Portfolio, SharedPortfolio } from '@art-jobs/contract/seekers/portfolio';
import { experienceKinds } from '@art-jobs/contract/seekers/rules';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { MediaViewer } from '@/components/media/MediaViewer';
import { SeekerTerms } from '@/components/seekers/SeekerCard';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n';
import { ExperienceRow } from './ExperienceRow';
import { Identity } from './Identity';
import { TileGrid } from './TileGrid';
import { workLabel, WorkThumbnail } from './WorkThumbnail';

/** Her homepage as others read it. It does not scroll by itself. */
export function PortfolioView({
  portfolio,
}: {
  portfolio: Portfolio | SharedPortfolio;
}): ReactElement {
  const { t } = useTranslation();
  const { bio, works, experiences } = portfolio;
  const [opened, setOpened] = useState<number>();

  return (
    <View className="gap-4">
      <Card className="gap-3">
        <Identity portfolio={portfolio} />
        {'status' in portfolio && <SeekerTerms seeker={portfolio} />}
        {bio ? (
          <Text variant="prose" selectable>
            {bio}
          </Text>
        ) : null}
      </Card>

      <Section title={t('portfolio.works')}>
        {works.length === 0 && <Text tone="muted">{t('portfolio.noWorks')}</Text>}
        <TileGrid>
          {works.map((work, index) => (
            <Pressable
              key={work.id}
              role="button"
              aria-label={workLabel(work, index)}
              onPress={() => setOpened(index)}
              className="active:opacity-70"
            >
              <WorkThumbnail work={work} />
            </Pressable>
          ))}
        </TileGrid>
      </Section>

      {experienceKinds.map((kind) => {
        const entries = experiences.filter((entry) => entry.kind === kind);
        return entries.length === 0 ? null : (
          <Section key={kind} title={t(`portfolio.${kind}.section`)}>
            <ListGroup>
              {entries.map((entry) => (
                <ExperienceRow key={entry.id} experience={entry} />
              ))}
            </ListGroup>
          </Section>
        );
      })}

      {opened !== undefined && (
        <MediaViewer items={works} startAt={opened} onClose={() => setOpened(undefined)} />
      )}
    </View>
  );
}
