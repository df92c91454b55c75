import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/lib/i18n';
import { EmployerPicker, type PickedEmployer } from './EmployerPicker';
import { VisibilitySwitch } from './VisibilitySwitch';

export interface PrivacyChoice {
  visible: boolean;
  blocked: PickedEmployer[];
}

interface OnboardingPrivacyProps {
  value: PrivacyChoice;
  onChange: (value: PrivacyChoice) => void;
}

const keyOf = ({ id, name }: PickedEmployer): string => id ?? name;

/** Saves nothing itself: the choice goes to the server together with the profile. */
export function OnboardingPrivacy({ value, onChange }: OnboardingPrivacyProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const without = (employer: PickedEmployer): PickedEmployer[] =>
    value.blocked.filter((other) => keyOf(other) !== keyOf(employer));

  return (
    <Section title={t('privacy.title')}>
      <ListGroup>
        <VisibilitySwitch
          value={value.visible}
          onChange={(visible) => onChange({ ...value, visible })}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('privacy.hideFromEmployer')}
          subtitle={t('privacy.blockedHint')}
          onPress={() => setPicking(true)}
        />
        {value.blocked.map((employer) => (
          <ListRow
            key={keyOf(employer)}
            icon="ban-outline"
            title={employer.name}
            trailing={
              <IconButton
                icon="close"
                color="muted"
                label={t('privacy.unblockName', { name: employer.name })}
                onPress={() => onChange({ ...value, blocked: without(employer) })}
              />
            }
          />
        ))}
      </ListGroup>
      {isPicking && (
        <EmployerPicker
          onPick={(employer) => onChange({ ...value, blocked: [...without(employer), employer] })}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
