import type { ReactElement } from 'react';
import { ProfileCard } from '@/components/account/ProfileCard';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { formatSalary } from '@/lib/format/salary';
import { useTranslation } from '@/lib/i18n';
import { useMe } from '@/stores/session';
import { useAppNavigation } from '../navigation/navigationRef';

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { navigate } = useAppNavigation();
  const seeker = me.role === 'seeker' ? me.seeker : null;

  return (
    <Screen title={t('tab.Me')}>
      <ProfileCard me={me} />
      {seeker ? (
        <ListGroup>
          <ListRow
            icon="images-outline"
            title={t('account.portfolio')}
            subtitle={t('account.portfolioHint')}
            onPress={() => navigate('Portfolio')}
          />
          <ListRow
            icon="options-outline"
            title={t('account.expectations')}
            subtitle={formatSalary(seeker) + t('common.perMonth')}
            onPress={() => navigate('Expectations')}
          />
          <ListRow
            icon="bookmark-outline"
            title={t('account.savedJobs')}
            onPress={() => navigate('SavedJobs')}
          />
          <ListRow
            icon="lock-closed-outline"
            title={t('account.privacy')}
            value={t(seeker.visible ? 'account.visible' : 'account.hidden')}
            onPress={() => navigate('Privacy')}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('account.verification')}
            onPress={() => navigate('Verification')}
          />
          <ListRow
            icon="people-outline"
            title={t('account.colleagues')}
            onPress={() => navigate('Colleagues')}
          />
          <ListRow
            icon="search"
            title={t('account.seekerSearch')}
            onPress={() => navigate('SeekerSearch')}
          />
          <ListRow
            icon="ribbon-outline"
            title={t('account.consultant')}
            subtitle={t('account.consultantHint')}
            onPress={() => navigate('ConsultantRequests')}
          />
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={t('account.interviews')}
          onPress={() => navigate('Interviews')}
        />
        <ListRow
          icon="chatbox-ellipses-outline"
          title={t('account.quickReplies')}
          onPress={() => navigate('QuickReplies')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="headset-outline"
          title={t('account.support')}
          onPress={() => navigate('Support')}
        />
        <ListRow
          icon="settings-outline"
          title={t('account.settings')}
          onPress={() => navigate('Settings')}
        />
      </ListGroup>
    </Screen>
  );
}
