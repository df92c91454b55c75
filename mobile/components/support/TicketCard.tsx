import type { Ticket } from '@art-jobs/contract/support/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { formatAgo } from '@/lib/format/time';
import { useTranslation } from '@/lib/i18n';

const stateTones = { open: 'warning', answered: 'success', closed: 'neutral' } as const;

export function TicketCard({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const close = useApiMutation('POST /tickets/:id/close', { invalidates: ['GET /tickets'] });
  return (
    <Card className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Badge tone={stateTones[ticket.state]} label={t(`support.state.${ticket.state}`)} />
        <Text variant="caption" tone="muted">
          {formatAgo(ticket.createdAt)}
        </Text>
      </View>
      <Text selectable>{ticket.body}</Text>
      {ticket.reply && (
        <Notice icon="headset-outline" title={t('support.reply')} message={ticket.reply} />
      )}
      {ticket.state !== 'closed' && (
        <Button
          variant="ghost"
          size="small"
          className="self-end"
          label={t('support.close')}
          onPress={() => close.mutate({ params: { id: ticket.id } })}
        />
      )}
    </Card>
  );
}
