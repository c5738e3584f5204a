import { departureReminders, type Notice, type Trip } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMarkRead, useUnreadNotices } from '../../hooks/use-inbox';
import { useNotificationsOn } from '../../hooks/use-notifications';
import { useNow } from '../../hooks/use-now';
import { useMyTrips } from '../../hooks/use-trips';
import { wordReminder } from '../../services/notices/wording';
import { SPACE } from '../../styles/tokens';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Column, Row } from '../ui/layout';
import { NoticeCard } from './notice-card';
import { NoticeRow } from './notice-row';
import { PermissionOffer, usePermissionOffer } from './permission-offer';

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

function LatestNotice({
  notice,
  older,
}: {
  notice: Notice;
  older: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mark = useMarkRead();
  return (
    <NoticeCard notice={notice} onDismiss={() => mark([notice.id])}>
      {older > 0 && (
        <Row style={styles.more}>
          <Button
            kind="link"
            label={t('notices.more', { count: older })}
            onPress={() => navigation.navigate('Inbox')}
          />
        </Row>
      )}
    </NoticeCard>
  );
}

/** For My Trips: asks for what notifications need, and takes their place when they are off. */
export function NoticesBanner(): ReactElement | null {
  const { now } = useNow();
  const upcoming = useMyTrips('upcoming').data ?? [];
  const [latest, ...older] = useUnreadNotices();
  const isOn = useNotificationsOn();
  const offer = usePermissionOffer();
  const due = departureReminders(upcoming, now).find(({ at }) => at <= now);
  if (offer) return <PermissionOffer offer={offer} />;
  if (isOn || !(due || latest)) return null;
  return (
    <Column testID="notices-banner" gap="m">
      {due && <DueReminder trip={due.trip} />}
      {latest && <LatestNotice notice={latest} older={older.length} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A link's own height already pads it.
  more: { justifyContent: 'flex-end', marginVertical: -SPACE.s },
});
