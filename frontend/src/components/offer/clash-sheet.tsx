import type { Clash, Schedule, Trip } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { RouteLine } from '../trips/route-line';
import { AppText } from '../ui/app-text';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';

interface Props {
  clash: Clash<Trip | Schedule>;
  onPublish: () => void;
  onClose: () => void;
}

/** Stops a driver from offering the same seats twice by mistake. */
export function ClashSheet({ clash, onPublish, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { ride } = clash;
  const isSchedule = 'weekdays' in ride;

  function open(): void {
    onClose();
    if (isSchedule)
      navigation.navigate('ScheduleDetail', { scheduleId: ride.id });
    else navigation.navigate('TripDetail', { tripId: ride.id });
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('offer.clash.title')}>
      <AppText centred>{t('offer.clash.message')}</AppText>
      <Banner
        icon={isSchedule ? 'repeat' : 'car-outline'}
        text={format.departure(clash)}
      >
        <RouteLine route={ride} />
      </Banner>
      <Button
        label={t(
          isSchedule ? 'offer.clash.openSchedule' : 'offer.clash.openTrip',
        )}
        onPress={open}
      />
      <Button
        kind="link"
        label={t('offer.clash.publish')}
        onPress={() => {
          onClose();
          onPublish();
        }}
        writes
      />
    </Sheet>
  );
}
