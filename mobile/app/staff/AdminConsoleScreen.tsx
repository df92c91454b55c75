import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SettingsButton } from '@/components/account/SettingsButton';
import { CountBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useTranslation } from '@/lib/i18n';
import { useAppNavigation } from '../navigation/navigationRef';

function Waiting({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={t('admin.waiting', { count })}
      className="flex-row items-center gap-2"
    >
      <CountBadge count={count} />
      <Icon name="chevron-forward" size={18} color="hint" />
    </View>
  );
}

export function AdminConsoleScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const waiting = useApiQuery('GET /admin/waiting', {}, { persist: true }).data;
  const sections = [
    ['AdminInstitutions', 'business-outline', waiting?.institutions],
    ['AdminReports', 'flag-outline', waiting?.reports],
    ['AdminTickets', 'headset-outline', waiting?.tickets],
    ['AdminLearning', 'book-outline', 0],
    ['AdminUsers', 'people-outline', 0],
    ['AdminLog', 'time-outline', 0],
  ] as const;

  return (
    <Screen wide title={t('admin.title')} actions={<SettingsButton />}>
      <ListGroup>
        {sections.map(([name, icon, count]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`admin.section.${name}`)}
            trailing={count ? <Waiting count={count} /> : undefined}
            onPress={() => navigate(name)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
