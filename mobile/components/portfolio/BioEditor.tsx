import { bioInput } from '@art-jobs/contract/seekers/inputs';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { TextField } from '@/components/ui/form/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { changeSeeker } from '@/lib/features/seekers/ownPortfolio';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useTranslation } from '@/lib/i18n';

function BioSheet({ bio, onClose }: { bio: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: bioInput,
    defaults: { bio },
    draft: 'bio',
    onSubmit: (change) => changeSeeker(change).then(onClose),
  });
  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('portfolio.editBio')}
      footer={<SubmitButton form={form} label={t('common.save')} className="flex-1" />}
    >
      <DraftNotice form={form} />
      <TextField
        control={form.control}
        name="bio"
        label={t('portfolio.bio')}
        hint={t('portfolio.bioEmpty')}
        multiline
        numberOfLines={8}
      />
    </Sheet>
  );
}

export function BioEditor({ bio }: { bio: string }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  return (
    <Section
      title={t('portfolio.bio')}
      action={
        <IconButton
          icon="create-outline"
          color="link"
          label={t('portfolio.editBio')}
          onPress={() => setEditing(true)}
        />
      }
    >
      <Card onPress={() => setEditing(true)}>
        <Text variant="prose" tone={bio ? 'ink' : 'muted'} numberOfLines={6}>
          {bio || t('portfolio.bioEmpty')}
        </Text>
      </Card>
      {isEditing && <BioSheet bio={bio} onClose={() => setEditing(false)} />}
    </Section>
  );
}
