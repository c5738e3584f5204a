import type { Schedule } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../form/switch-field';

interface Props {
  schedule: Schedule;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Offers to do the same to the other leg, if there is one. */
export function BothLegsSwitch({
  schedule,
  ...state
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!schedule.pairedScheduleId) return null;
  return (
    <SwitchField
      label={t(
        schedule.isReturn ? 'schedules.alsoOutbound' : 'schedules.alsoReturn',
      )}
      {...state}
    />
  );
}
