import {
  defineField,
  type ErrorBody,
  offerFields,
  type Point,
  scheduleFields,
} from '@carpool/common';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dismissToasts, showToast } from '../services/toasts';
import type { Ride, RideValues } from '../utils/ride-values';
import { useDiscardGuard } from './use-discard-guard';
import { type FieldsForm, useFieldsForm } from './use-fields-form';

// The picker only gives real points, so all that can be wrong is that there is none.
const chosenPoint = defineField<Point>({}, (raw) => ({ value: raw as Point }));

const TRIP_PARSERS = { ...offerFields, from: chosenPoint, to: chosenPoint };
const SCHEDULE_PARSERS = {
  ...TRIP_PARSERS,
  weekdays: scheduleFields.weekdays,
  overrides: scheduleFields.overrides,
  returnOverrides: scheduleFields.overrides,
};

const INPUT_FOR = {
  fromLat: 'from',
  fromLng: 'from',
  fromAddress: 'from',
  toLat: 'to',
  toLng: 'to',
  toAddress: 'to',
  departAt: 'time',
  departTime: 'time',
  startDate: 'date',
} as const;

export interface RideForm {
  control: Control<RideValues, unknown, Ride>;
  setValue: FieldsForm<RideValues, typeof TRIP_PARSERS>['setValue'];
  getValues: FieldsForm<RideValues, typeof TRIP_PARSERS>['getValues'];
  /** By the driver, and not by a suggestion. */
  isEdited: (name: keyof RideValues) => boolean;
  /** A press handler that calls `send` once every field passes. */
  submit: (send: (ride: Ride) => void) => () => void;
  showRefusal: (refusal: ErrorBody) => boolean;
  /** Call it before leaving after a save. */
  markSaved: () => void;
}

/** The form behind Offer Ride, Edit Trip and Edit Schedule. */
export function useRideForm(values: RideValues, repeats: boolean): RideForm {
  const { t } = useTranslation();
  const form = useFieldsForm<RideValues, typeof TRIP_PARSERS>(
    values,
    repeats ? SCHEDULE_PARSERS : TRIP_PARSERS,
    INPUT_FOR,
  );
  // The form is long, so the field at fault may be out of sight.
  const pointAtErrors = (): void =>
    showToast(t('problems.invalid_input'), { isError: true });
  const edited = Object.keys(form.formState.dirtyFields);

  return {
    control: form.control,
    setValue: form.setValue,
    getValues: form.getValues,
    isEdited: (name) => edited.includes(name),
    submit: (send) =>
      form.handleSubmit((ride) => {
        dismissToasts();
        send(ride);
      }, pointAtErrors),
    showRefusal: (refusal) => {
      const isShown = form.showRefusal(refusal);
      if (isShown) pointAtErrors();
      return isShown;
    },
    markSaved: useDiscardGuard(edited.length > 0),
  };
}
