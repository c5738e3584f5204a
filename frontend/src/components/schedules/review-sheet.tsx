import {
  type ErrorBody,
  type KeptTrip,
  Refusal,
  type Schedule,
  type SchedulePatch,
} from '@carpool/common';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeSchedule, usePreview } from '../../hooks/use-schedules';
import { HAS_SERVER } from '../../services/backend';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { PendingState } from '../ui/states';
import { BothLegsSwitch } from './both-legs-switch';
import { EffectSummary } from './effect-summary';

interface Props {
  schedule: Schedule;
  patch: SchedulePatch;
  onClose: () => void;
  /** Returns whether the form shows the refusal. */
  onRefused: (refusal: ErrorBody) => boolean;
  onSaved: (kept: KeptTrip[]) => void;
}

/** Each leg has its own, so a change of these alone has nothing to share. */
const TIMES = ['departTime', 'weekdayTimes', 'overrides'];

/** Shows what an edit would do, and saves it once the driver agrees. */
export function ReviewSheet({
  schedule,
  patch,
  onClose,
  onRefused,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [bothLegs, setBothLegs] = useState(false);
  const input = { ...patch, id: schedule.id, bothLegs };
  const preview = usePreview({ change: input });
  const change = useChangeSchedule();

  function handBack(refusal: ErrorBody): boolean {
    const isShown = onRefused(refusal);
    if (isShown) onClose();
    return isShown;
  }
  const onPreviewRefused = useEffectEvent(handBack);
  useEffect(() => {
    if (preview.error instanceof Refusal) onPreviewRefused(preview.error.body);
  }, [preview.error]);

  const save = (): void =>
    change.run(input, {
      onRefused: handBack,
      onDone: ({ effect }) => onSaved(effect.kept),
    });

  return (
    <Sheet isOpen onClose={onClose} title={t('schedules.reviewTitle')}>
      {Object.keys(patch).some((name) => !TIMES.includes(name)) && (
        <BothLegsSwitch
          schedule={schedule}
          value={bothLegs}
          onChange={setBothLegs}
        />
      )}
      {preview.isSuccess ? (
        <EffectSummary effect={preview.data} />
      ) : (
        HAS_SERVER && <PendingState query={preview} />
      )}
      <Button
        kind="submit"
        label={t('offer.save')}
        onPress={save}
        disabled={
          HAS_SERVER && (!preview.isSuccess || preview.isPlaceholderData)
        }
        busy={change.isPending}
        writes
      />
    </Sheet>
  );
}
