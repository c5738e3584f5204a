import type { Schedule } from '@carpool/common';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useIsOffline } from '../../hooks/use-is-offline';
import type { Stop } from '../../hooks/use-stop-schedule';
import { HAS_SERVER } from '../../services/backend';
import { legsOf } from '../../utils/commutes';
import { Card } from '../ui/card';
import { LinkRow } from '../ui/link-row';
import { AddReturnSheet } from './add-return-sheet';

interface Props {
  schedule: Schedule;
  other?: Schedule;
  onStop: (stop: Stop) => void;
}

/** Everything else that can be done with a schedule. */
export function ScheduleActions({
  schedule,
  other,
  onStop,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const disabled = useIsOffline();
  const [addsReturn, setAddsReturn] = useState(false);
  const { id: scheduleId, vehicle, state } = schedule;
  const isRunning = state === 'running';

  function duplicate(): void {
    navigation.dispatch(
      StackActions.push('OfferRide', { copyOf: legsOf(schedule, other) }),
    );
  }

  return (
    <Card>
      {state !== 'ended' && (
        <LinkRow
          icon="time-outline"
          label={t('schedules.otherTimes')}
          detail={t('schedules.otherTimesHint')}
          onPress={() =>
            navigation.navigate('EditSchedule', { scheduleId, timesOnly: true })
          }
          disabled={disabled}
        />
      )}
      {HAS_SERVER && isRunning && !other && (
        <LinkRow
          icon="return-down-back"
          label={t('schedules.addReturn')}
          onPress={() => setAddsReturn(true)}
          disabled={disabled}
        />
      )}
      {HAS_SERVER && isRunning && (
        <LinkRow
          icon="car-sport-outline"
          label={t('schedules.replaceCar')}
          detail={t('common.list', {
            items: [vehicle.model, format.plate(vehicle)],
          })}
          onPress={() =>
            navigation.navigate('ReplaceVehicle', { vehicleId: vehicle.id })
          }
          disabled={disabled}
        />
      )}
      <LinkRow
        icon="copy-outline"
        label={t('schedules.duplicate')}
        onPress={duplicate}
        disabled={disabled}
      />
      {isRunning && (
        <LinkRow
          icon="pause-circle-outline"
          label={t('schedules.stop.pause.action')}
          onPress={() => onStop({ kind: 'pause' })}
          disabled={disabled}
        />
      )}
      {HAS_SERVER && (
        <LinkRow
          icon="trash-outline"
          colour="danger"
          label={t('schedules.stop.delete.action')}
          onPress={() => onStop({ kind: 'delete' })}
          disabled={disabled}
        />
      )}
      {addsReturn && (
        <AddReturnSheet
          schedule={schedule}
          onClose={() => setAddsReturn(false)}
        />
      )}
    </Card>
  );
}
