import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { usePagedQuery } from '@/lib/api/usePagedQuery';
import { formatDate, formatDateTime } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';

/** Heads the list of members. The limit on unused invites keeps them to one page. */
export function UnusedInvites(): ReactElement | null {
  const { t } = useTranslation();
  const { items } = usePagedQuery('GET /me/institution/invites', {}, { persist: true });
  const revoking = useApiMutation('DELETE /me/institution/invites/:id', {
    invalidates: ['GET /me/institution/invites'],
  });
  if (!items?.length) return null;
  return (
    <View className="gap-4">
      <Section title={t('institutions.colleagues.unused')}>
        <ListGroup>
          {items.map(({ id, createdAt, expiresAt }) => (
            <ListRow
              key={id}
              icon="link-outline"
              title={t('institutions.colleagues.expires', { date: formatDate(expiresAt) })}
              subtitle={t('institutions.colleagues.made', { date: formatDateTime(createdAt) })}
              trailing={
                <Button
                  variant="ghost"
                  size="small"
                  label={t('institutions.colleagues.revoke')}
                  loading={revoking.isPending && revoking.variables.params.id === id}
                  onPress={() => revoking.mutate({ params: { id } })}
                />
              }
            />
          ))}
        </ListGroup>
      </Section>
      <Text role="heading" aria-level={2} variant="subheading" className="pb-2">
        {t('institutions.colleagues.members')}
      </Text>
    </View>
  );
}
