import type { Job } from '@art-jobs/contract/jobs/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n';

type Written = Pick<Job, 'description' | 'requirements' | 'payNote' | 'address'>;

/** What the employer wrote about the job, if anything. */
export function JobText({ job }: { job: Written }): ReactElement | null {
  const { t } = useTranslation();
  const { description, requirements, payNote, address } = job;
  if (!description && !requirements && !payNote && !address) return null;
  return (
    <Card className="gap-4">
      {(['description', 'requirements'] as const)
        .filter((name) => job[name] !== '')
        .map((name) => (
          <Section key={name} title={t(`jobs.field.${name}`)}>
            <Text variant="prose" selectable>
              {job[name]}
            </Text>
          </Section>
        ))}
      {payNote ? (
        <FactRow icon="wallet-outline" label={t('jobs.field.payNote')} value={payNote} />
      ) : null}
      {address ? (
        <FactRow icon="location-outline" label={t('jobs.field.address')} value={address} />
      ) : null}
    </Card>
  );
}
