import type { OwnPortfolio } from '@art-jobs/contract/seekers/portfolio';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { confirm } from '@/components/ui/dialogs';
import { Field } from '@/components/ui/form/Field';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { usePublicLink } from '@/lib/api/useServerConfig';
import { showInPortfolio } from '@/lib/features/seekers/ownPortfolio';
import { useTranslation } from '@/lib/i18n';
import { shareLink } from '@/lib/platform/shareLink';
import { useMe } from '@/stores/session';

interface ShareSheetProps {
  portfolio: OwnPortfolio;
  onClose: () => void;
}

const audiences = ['employers', 'anyone'] as const;

export function ShareSheet({ portfolio, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const { userId, displayName, shareToken } = portfolio;
  const isVisible = useMe().seeker?.visible;
  const link = usePublicLink()(shareToken ? `/p/${shareToken}` : `/seekers/${userId}`);
  const audience = shareToken ? 'anyone' : 'employers';
  const create = useApiMutation('POST /me/share-link', {
    onSuccess: (created) => showInPortfolio(() => created),
  });
  const revocation = useApiMutation('DELETE /me/share-link', {
    onSuccess: () => showInPortfolio(() => ({ shareToken: null })),
  });
  const isChanging = create.isPending || revocation.isPending;

  async function choose(wanted: (typeof audiences)[number]): Promise<void> {
    if (wanted === audience || isChanging) return;
    if (wanted === 'anyone') return create.mutate({});
    const agreed = await confirm({
      title: t('portfolio.revokeTitle'),
      message: t('portfolio.revokeMessage'),
      confirmLabel: t('portfolio.revoke'),
      destructive: true,
    });
    if (agreed) revocation.mutate({});
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('portfolio.shareTitle')}
      footer={
        <>
          {shareToken ? (
            <Button
              variant="dangerSoft"
              label={t('portfolio.revoke')}
              onPress={() => choose('employers')}
            />
          ) : null}
          <Button
            label={t('portfolio.shareLink')}
            loading={isChanging}
            className="flex-1"
            onPress={() => shareLink(t('portfolio.shareName', { name: displayName }), link)}
          />
        </>
      }
    >
      <Field label={t('portfolio.audience')} hint={t(`portfolio.${audience}Hint`)}>
        <ChoiceChips
          label={t('portfolio.audience')}
          options={audiences.map((value) => ({ value, label: t(`portfolio.${value}`) }))}
          value={audience}
          onChange={choose}
        />
      </Field>
      <View className="rounded-input bg-sunken p-3">
        <Text selectable tone="muted">
          {link}
        </Text>
      </View>
      {!isVisible && (
        <Notice
          tone="warning"
          message={t(shareToken ? 'portfolio.linkDead' : 'portfolio.hiddenNotice')}
        />
      )}
    </Sheet>
  );
}
