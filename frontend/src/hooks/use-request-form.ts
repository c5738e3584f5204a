import {
  checkPickup,
  chosenPickup,
  freeSeats,
  hasRoomToReturn,
  type ErrorBody,
  refuseField,
  type Point,
  refusalOf,
  requestFields,
  type ScheduleOffer,
  startOf,
  type Trip,
  weekdaysWithRoom,
} from '@carpool/common';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../services/toasts';
import { type FieldsForm, useFieldsForm } from './use-fields-form';
import { useAskForSeats } from './use-requests';
import { useAskForStandingSeat } from './use-standing-seats';

interface Values {
  seats: number;
  note: string;
  /** Null until the rider moves it from the start. */
  pickup: Point | null;
  /** Null until the rider narrows them: every day with room. */
  weekdays: number[] | null;
  withReturn: boolean;
}

const PARSERS = { note: requestFields.note };

export interface RequestForm {
  form: FieldsForm<Values, typeof PARSERS>;
  mostSeats: number;
  openWeekdays: number[];
  canReturn: boolean;
  /** The values, kept within what is free as that changes. */
  asked: {
    seats: number;
    pickup: Point;
    weekdays: number[];
    withReturn: boolean;
  };
  send: () => void;
  isSending: boolean;
}

/** A request for one trip or, given `weekly`, for a standing seat on its schedule. */
export function useRequestForm(
  trip: Trip,
  weekly: ScheduleOffer | undefined,
  onFinished: () => void,
): RequestForm {
  const { t } = useTranslation();
  const once = useAskForSeats();
  const standing = useAskForStandingSeat();
  const last = trip.myRequest;
  const form = useFieldsForm<Values, typeof PARSERS>(
    {
      seats: last?.seats ?? 1,
      note: last?.note ?? '',
      pickup: (last && chosenPickup(last, trip)) ?? null,
      weekdays: null,
      withReturn: false,
    },
    PARSERS,
  );
  const [wantedSeats, pickup, wantedDays, wantsReturn] = useWatch({
    control: form.control,
    name: ['seats', 'pickup', 'weekdays', 'withReturn'],
  });

  const route = weekly ?? trip;
  const mostSeats = Math.max(
    1,
    ...(weekly?.freeByWeekday ?? [freeSeats(trip)]),
  );
  const seats = Math.min(wantedSeats, mostSeats);
  const openWeekdays = weekly ? weekdaysWithRoom(weekly, seats) : [];
  const weekdays = openWeekdays.filter(
    (day) => wantedDays?.includes(day) ?? true,
  );
  const canReturn =
    weekly !== undefined && hasRoomToReturn(weekly, weekdays, seats);
  const withReturn = wantsReturn && canReturn;

  function faultOfInput(): ErrorBody | undefined {
    return refusalOf(() => {
      checkPickup(route, pickup);
      if (weekly && weekdays.length === 0) refuseField('weekdays', 'required');
    });
  }

  const handlers = {
    onDone: ({ status }: { status: string }) => {
      onFinished();
      showToast(
        t(status === 'accepted' ? 'tripDetail.seated' : 'tripDetail.sent'),
      );
    },
    onRefused: (refusal: ErrorBody) => {
      // A conflict is about the trip, which is being refreshed behind the sheet.
      if (!refusal.fields) onFinished();
      return form.showRefusal(refusal);
    },
  };

  const send = form.handleSubmit(({ note }) => {
    const fault = faultOfInput();
    if (fault) return void form.showRefusal(fault);
    const input = { seats, note, pickup: pickup ?? undefined };
    if (!weekly) return once.run({ ...input, tripId: trip.id }, handlers);
    standing.run(
      { ...input, scheduleId: weekly.id, weekdays, withReturn },
      handlers,
    );
  });

  return {
    form,
    mostSeats,
    openWeekdays,
    canReturn,
    asked: { seats, pickup: pickup ?? startOf(route), weekdays, withReturn },
    send: () => void send(),
    isSending: once.isPending || standing.isPending,
  };
}
