import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMayRemindLate,
  useNotificationsOn,
} from '../../hooks/use-notifications';
import {
  allowExactReminders,
  askForLocation,
  locationRemedy,
  turnOnNotifications,
} from '../../services/device/permissions';
import { usePermissions } from '../../stores/permissions.store';
import { useSettings } from '../../stores/settings.store';
import { SwitchField } from '../form/switch-field';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Fact } from '../ui/fact';
import { Column, MainColumn, Row } from '../ui/layout';

interface AccessProps {
  label: string;
  status: string;
  /** Absent when it is allowed. */
  remedy?: { label: string; onPress: () => void };
}

function AccessRow({ label, status, remedy }: AccessProps): ReactElement {
  return (
    <Row wrap>
      <MainColumn gap="none">
        <AppText>{label}</AppText>
        <Fact
          icon={remedy ? 'alert-circle-outline' : 'checkmark-circle'}
          colour={remedy ? 'textSecondary' : 'success'}
          text={status}
        />
      </MainColumn>
      {remedy && <Button kind="link" {...remedy} />}
    </Row>
  );
}

/** What this phone allows: notifications, exact reminders and location. */
export function DeviceSettings(): ReactElement {
  const { t } = useTranslation();
  const { location = 'undetermined', notifications } = usePermissions();
  const isOn = useNotificationsOn();
  const mayRemindLate = useMayRemindLate();
  const askLocation = {
    label: locationRemedy(location),
    onPress: () => askForLocation(t('live.neededToShare')),
  };
  return (
    <Column gap="m">
      <SwitchField
        label={t('notices.toggle')}
        hint={t(notifications === 'denied' ? 'notices.blocked' : 'notices.why')}
        value={isOn}
        onChange={(turnOn) =>
          turnOn
            ? void turnOnNotifications()
            : useSettings.setState({ wantsNotifications: false })
        }
      />
      {mayRemindLate && (
        <AccessRow
          label={t('live.alarms.title')}
          status={t('live.alarms.status')}
          remedy={{
            label: t('live.alarms.allow'),
            onPress: allowExactReminders,
          }}
        />
      )}
      <AccessRow
        label={t('live.location')}
        status={t(`live.access.${location}`)}
        remedy={location === 'granted' ? undefined : askLocation}
      />
    </Column>
  );
}
