import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationsOn } from '../../hooks/use-notifications';
import {
  askForLocation,
  turnOnNotifications,
} from '../../services/device/permissions';
import { usePermissions } from '../../stores/permissions.store';
import { useSettings } from '../../stores/settings.store';
import { SwitchField } from '../form/switch-field';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Fact } from '../ui/fact';
import { Column, MainColumn, Row } from '../ui/layout';

/** What this phone allows: notifications and location. */
export function DeviceSettings(): ReactElement {
  const { t } = useTranslation();
  const { location = 'undetermined', notifications } = usePermissions();
  const isOn = useNotificationsOn();
  const isAllowed = location === 'granted';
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
      <Row wrap>
        <MainColumn gap="none">
          <AppText>{t('live.location')}</AppText>
          <Fact
            icon={isAllowed ? 'checkmark-circle' : 'alert-circle-outline'}
            colour={isAllowed ? 'success' : 'textSecondary'}
            text={t(`live.access.${location}`)}
          />
        </MainColumn>
        {!isAllowed && (
          <Button
            kind="link"
            label={t('live.allowLocation')}
            onPress={() => askForLocation(t('live.neededToShare'))}
          />
        )}
      </Row>
    </Column>
  );
}
