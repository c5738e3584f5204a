import { departureReminders } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMayRemindLate } from '../../hooks/use-notifications';
import { useNow } from '../../hooks/use-now';
import { useMyTrips } from '../../hooks/use-trips';
import {
  allowExactReminders,
  turnOnNotifications,
} from '../../services/device/permissions';
import { usePermissions } from '../../stores/permissions.store';
import { useSettings } from '../../stores/settings.store';
import { useTold } from '../../stores/told.store';
import { SPACE } from '../../styles/tokens';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import type { IconName } from '../ui/icon';
import { Row } from '../ui/layout';

interface Offer {
  icon: IconName;
  reason: string;
  action: string;
  accept: () => void;
  decline: () => void;
}

/** The one permission worth asking for now. Each waits for a trip that gives it a use. */
export function usePermissionOffer(): Offer | undefined {
  const { t } = useTranslation();
  const { now } = useNow();
  const upcoming = useMyTrips('upcoming').data ?? [];
  const isWanted = useSettings((settings) => settings.wantsNotifications);
  const permission = usePermissions(({ notifications }) => notifications);
  const acceptsLate = useTold((told) => told.acceptsLateReminders);
  const mayRemindLate = useMayRemindLate();

  if (isWanted && permission === 'undetermined' && upcoming.length > 0) {
    return {
      icon: 'notifications-outline',
      reason: t('notices.why'),
      action: t('notices.turnOn'),
      accept: turnOnNotifications,
      decline: () => useSettings.setState({ wantsNotifications: false }),
    };
  }
  if (
    mayRemindLate &&
    !acceptsLate &&
    departureReminders(upcoming, now).length > 0
  ) {
    return {
      icon: 'alarm-outline',
      reason: t('live.alarms.why'),
      action: t('live.alarms.allow'),
      accept: allowExactReminders,
      decline: () => useTold.setState({ acceptsLateReminders: true }),
    };
  }
  return undefined;
}

export function PermissionOffer({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner icon={offer.icon} text={offer.reason}>
      <Row wrap gap="none" style={styles.answers}>
        <Button kind="link" label={offer.action} onPress={offer.accept} />
        <Button
          kind="link"
          label={t('common.notNow')}
          onPress={offer.decline}
        />
      </Row>
    </Banner>
  );
}

const styles = StyleSheet.create({
  // A link's own height already pads it.
  answers: {
    justifyContent: 'space-between',
    columnGap: SPACE.l,
    marginVertical: -SPACE.s,
  },
});
