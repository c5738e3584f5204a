import {
  awaitsDecision,
  type EffectReply,
  type ErrorBody,
  type KeptTrip,
  Refusal,
  type Schedule,
  type SchedulePatch,
} from '@carpool/common';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeptChoice } from '../../hooks/use-kept-choice';
import {
  useChangeSchedule,
  useKeptTrips,
  usePreview,
} from '../../hooks/use-schedules';
import { showToast } from '../../services/toasts';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { PendingState } from '../ui/states';
import { BothLegsSwitch } from './both-legs-switch';
import { EffectSummary } from './effect-summary';
import { KeptSheet } from './kept-sheet';
import { KeptTrips } from './kept-trips';

interface Props {
  schedule: Schedule;
  patch: SchedulePatch;
  onClose: () => void;
  /** Returns whether the form shows the refusal. */
  onRefused?: (refusal: ErrorBody) => boolean;
  onSaved: () => void;
}

/** Each leg has its own, so a change of these alone has nothing to share. */
const TIMES = ['departTime', 'weekdayTimes', 'overrides', 'pairedOverrides'];

/** Shows what an edit would do. It is saved in one step with the booked trips that the driver chooses, so riders hear of it once. */
export function ReviewSheet({
  schedule,
  patch,
  onClose,
  onRefused,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [bothLegs, setBothLegs] = useState(false);
  const [bookedMeanwhile, setBookedMeanwhile] = useState<KeptTrip[]>();
  const input = { ...patch, id: schedule.id, bothLegs };
  const preview = usePreview(bookedMeanwhile ? undefined : { change: input });
  const change = useChangeSchedule();

  function handBack(refusal: ErrorBody): boolean {
    const isShown = onRefused?.(refusal) ?? false;
    if (isShown) onClose();
    return isShown;
  }
  const onPreviewRefused = useEffectEvent(handBack);
  useEffect(() => {
    if (preview.error instanceof Refusal) onPreviewRefused(preview.error.body);
  }, [preview.error]);

  const leftBefore = useKeptTrips(schedule.id).data?.filter(awaitsDecision);
  const choice = useKeptChoice(preview.data?.kept ?? [], leftBefore);
  const isReady = preview.isSuccess && !preview.isPlaceholderData;
  const tellsRiders = choice.trips.some(
    ({ tripId, riders }) =>
      riders.length > 0 && choice.tripIds.includes(tripId),
  );
  const wasShown = ({ tripId }: KeptTrip): boolean =>
    choice.trips.some((trip) => trip.tripId === tripId);
  function afterSaving({ effect }: EffectReply): void {
    const unseen = effect.kept.filter((trip) => !wasShown(trip));
    if (unseen.some(awaitsDecision)) return setBookedMeanwhile(unseen);
    showToast(t('schedules.saved'));
    onSaved();
  }
  const save = (alignTripIds: string[]): void =>
    change.run(
      { ...input, alignTripIds },
      { onRefused: handBack, onDone: afterSaving },
    );

  if (bookedMeanwhile)
    return (
      <KeptSheet
        scheduleId={schedule.id}
        trips={bookedMeanwhile}
        onClose={onSaved}
      />
    );
  return (
    <Sheet
      footer={
        <>
          <Button
            kind="submit"
            label={t(tellsRiders ? 'schedules.saveAndTell' : 'offer.save')}
            onPress={() => save(choice.tripIds)}
            disabled={!isReady}
            busy={change.isPending}
            writes
          />
          {tellsRiders && (
            <Button
              kind="link"
              label={t('schedules.saveAndKeep')}
              onPress={() => save([])}
              disabled={!isReady || change.isPending}
              writes
            />
          )}
        </>
      }
      isOpen
      onClose={onClose}
      title={t('schedules.reviewTitle')}
    >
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
        <PendingState query={preview} />
      )}
      {choice.trips.length > 0 && (
        <>
          <AppText role="heading" bold colour="heading">
            {t('schedules.kept.title')}
          </AppText>
          <KeptTrips choice={choice} />
        </>
      )}
    </Sheet>
  );
}
