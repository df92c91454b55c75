import type { Experience } from '@art-jobs/contract/seekers/portfolio';
import type { ExperienceKind } from '@art-jobs/contract/seekers/rules';
import { useState, type ReactElement } from 'react';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/lib/i18n';
import { ExperienceRow } from './ExperienceRow';
import { ExperienceSheet } from './ExperienceSheet';

interface ExperienceEditorProps {
  kind: ExperienceKind;
  experiences: Experience[];
}

export function ExperienceEditor({ kind, experiences }: ExperienceEditorProps): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ entry?: Experience }>();
  return (
    <Section title={t(`portfolio.${kind}.section`)}>
      <ListGroup>
        {experiences
          .filter((entry) => entry.kind === kind)
          .map((entry) => (
            <ExperienceRow
              key={entry.id}
              experience={entry}
              onPress={() => setEditing({ entry })}
            />
          ))}
        <ListRow icon="add" title={t(`portfolio.${kind}.add`)} onPress={() => setEditing({})} />
      </ListGroup>
      {editing && (
        <ExperienceSheet kind={kind} entry={editing.entry} onClose={() => setEditing(undefined)} />
      )}
    </Section>
  );
}
