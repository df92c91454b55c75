import type { ComponentProps, ReactElement } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTranslation } from '@/lib/i18n';

type Props = Pick<ComponentProps<typeof SwitchRow>, 'value' | 'onChange' | 'disabled'>;

export function VisibilitySwitch(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SwitchRow
      icon={props.value ? 'eye-outline' : 'eye-off-outline'}
      title={t('privacy.visible')}
      subtitle={t(props.value ? 'privacy.visibleHint' : 'privacy.hiddenHint')}
      {...props}
    />
  );
}
