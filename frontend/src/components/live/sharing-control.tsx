import type { Trip } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/use-me';
import {
  askForLocation,
  locationRemedy,
} from '../../services/device/permissions';
import { about } from '../../services/i18n';
import { setSharing } from '../../services/live/sharing';
import { useRides } from '../../stores/live.store';
import { usePermissions } from '../../stores/permissions.store';
import { SwitchField } from '../form/switch-field';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';

/** A rider's switch. A driver has none, and is told if the phone has stopped sharing. */
export function SharingControl({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  const access = usePermissions(({ location }) => location);
  const isAllowed = access === 'granted';
  const isHidden = useRides(({ hiddenOn }) => hiddenOn.includes(trip.id));
  const ask = (): Promise<boolean> => askForLocation(t('live.neededToShare'));

  if (trip.driverId === me.id) {
    return isAllowed ? null : (
      <Banner
        icon="location-outline"
        colour="pin"
        text={t('live.notShared', about(me))}
      >
        <Button kind="outline" label={locationRemedy(access)} onPress={ask} />
      </Banner>
    );
  }
  const isOn = isAllowed && !isHidden;
  return (
    <SwitchField
      label={t('live.share')}
      hint={isOn ? t('live.shareHint') : t('live.notShared', about(me))}
      value={isOn}
      onChange={(turnOn) => {
        setSharing(trip.id, me.id, turnOn);
        if (turnOn && !isAllowed) void ask();
      }}
    />
  );
}
