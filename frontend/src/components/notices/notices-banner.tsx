import { departureReminders, type Trip } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkRead, useUnreadNotices } from '../../hooks/use-inbox';
import { useNotificationsOn } from '../../hooks/use-notifications';
import { useNow } from '../../hooks/use-now';
import { useMyTrips } from '../../hooks/use-trips';
import { turnOnNotifications } from '../../services/device/permissions';
import { wordReminder } from '../../services/notices/wording';
import { usePermissions } from '../../stores/permissions.store';
import { useSettings } from '../../stores/settings.store';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Column, Row } from '../ui/layout';
import { NoticeCard } from './notice-card';
import { NoticeRow } from './notice-row';

function Invitation(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner icon="notifications-outline" text={t('notices.why')}>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Button
          kind="link"
          label={t('notices.turnOn')}
          onPress={turnOnNotifications}
        />
        <Button
          kind="link"
          label={t('common.notNow')}
          onPress={() => useSettings.setState({ wantsNotifications: false })}
        />
      </Row>
    </Banner>
  );
}

function DueReminder({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <NoticeRow
        icon="alarm-outline"
        colour="pin"
        wording={wordReminder(trip)}
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      />
    </Card>
  );
}

/** For My Trips: offers notifications once there is a trip to hear about, and takes their place when they are off. */
export function NoticesBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { now } = useNow();
  const upcoming = useMyTrips('upcoming').data ?? [];
  const [latest, ...older] = useUnreadNotices();
  const mark = useMarkRead();
  const isWanted = useSettings((settings) => settings.wantsNotifications);
  const isUnasked = usePermissions(
    ({ notifications }) => notifications === 'undetermined',
  );
  const due = departureReminders(upcoming, now).find(({ at }) => at <= now);
  const invites = isWanted && isUnasked;
  const hasContent = invites ? upcoming.length > 0 : due || latest;
  if (useNotificationsOn() || !hasContent) return null;

  return (
    <Column testID="notices-banner">
      {invites && <Invitation />}
      {!invites && due && <DueReminder trip={due.trip} />}
      {!invites && latest && (
        <NoticeCard notice={latest}>
          <Row wrap style={{ justifyContent: 'space-between' }}>
            <Button
              writes
              kind="link"
              label={t('common.dismiss')}
              onPress={() => mark([latest.id])}
            />
            {older.length > 0 && (
              <Button
                kind="link"
                label={t('notices.more', { count: older.length })}
                onPress={() => navigation.navigate('Inbox')}
              />
            )}
          </Row>
        </NoticeCard>
      )}
    </Column>
  );
}
