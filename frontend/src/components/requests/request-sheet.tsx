import {
  costShare,
  freeSeats,
  type ScheduleOffer,
  shareWith,
  startOf,
  type Trip,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { type RequestForm, useRequestForm } from '../../hooks/use-request-form';
import type { SheetSubject } from '../../hooks/use-sheet-subject';
import { ChoiceField } from '../form/choice-field';
import { SwitchField } from '../form/switch-field';
import { FormTextField } from '../form/text-field';
import { WeekdaysField } from '../form/weekdays-field';
import { PlaceField } from '../places/place-field';
import { Button } from '../ui/button';
import { Fact } from '../ui/fact';
import { Sheet } from '../ui/sheet';

export type HowOften = 'once' | 'weekly';

interface Props {
  trip: Trip;
  sheet: SheetSubject<HowOften>;
  mayAskOnce: boolean;
  /** Present if the rider may ask for every week. */
  offer?: ScheduleOffer;
}

function WeeklyFields({
  offer,
  request,
}: {
  offer: ScheduleOffer;
  request: RequestForm;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, asked, canReturn } = request;
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      <WeekdaysField
        label={t('tripDetail.sheet.weekdays')}
        among={request.openWeekdays}
        value={asked.weekdays}
        error={errors.weekdays?.message ?? errors.withReturn?.message}
        onChange={(days) =>
          form.setValue('weekdays', days, { shouldValidate: true })
        }
      />
      {offer.returnLeg && (
        <SwitchField
          label={t('tripDetail.sheet.withReturn')}
          hint={
            canReturn || asked.weekdays.length === 0
              ? t('tripDetail.sheet.returnAt', {
                  time: format.time(offer.returnLeg.departTime),
                })
              : t('tripDetail.sheet.returnFull')
          }
          disabled={!canReturn}
          value={asked.withReturn}
          onChange={(wanted) => form.setValue('withReturn', wanted)}
        />
      )}
    </>
  );
}

export function RequestSheet({
  trip,
  sheet,
  mayAskOnce,
  offer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const weekly = sheet.subject === 'weekly' ? offer : undefined;
  const request = useRequestForm(trip, weekly, sheet.close);
  const { form, asked } = request;
  const { errors } = useFormState({ control: form.control });
  const { seats } = asked;
  const returnCost = asked.withReturn ? (weekly?.returnLeg?.fuelCost ?? 0) : 0;
  const price = weekly
    ? t('tripDetail.sheet.youPayAtMost', {
        total: format.money(
          seats * costShare(Math.max(weekly.fuelCost, returnCost), seats),
        ),
        date: format.date(weekly.endDate),
      })
    : t(
        `tripDetail.sheet.${seats < freeSeats(trip) ? 'youPay' : 'youPayLast'}`,
        {
          total: format.money(seats * shareWith(trip, seats)),
        },
      );

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('tripDetail.requestSeat')}
      footer={
        <>
          <Fact icon="cash-outline" text={price} />
          <Button
            writes
            label={t('tripDetail.sheet.send')}
            busy={request.isSending}
            onPress={request.send}
          />
        </>
      }
    >
      {offer && (
        <ChoiceField<HowOften>
          label={t('tripDetail.sheet.howOften')}
          options={[
            {
              value: 'once',
              label: t('tripDetail.sheet.once'),
              disabled: !mayAskOnce,
            },
            {
              value: 'weekly',
              label: t('standingSeats.everyWeek'),
              icon: 'repeat',
            },
          ]}
          value={sheet.subject}
          onChange={sheet.open}
        />
      )}
      {weekly && <WeeklyFields offer={weekly} request={request} />}
      {request.mostSeats > 1 && (
        <ChoiceField
          label={t('tripDetail.sheet.seats')}
          options={Array.from({ length: request.mostSeats }, (_, index) => ({
            value: index + 1,
            label: format.number(index + 1),
          }))}
          value={seats}
          error={errors.seats?.message}
          onChange={(count) => form.setValue('seats', count)}
        />
      )}
      <PlaceField
        label={t('tripDetail.sheet.pickup')}
        hint={t('tripDetail.sheet.pickupHint')}
        near={startOf(trip)}
        value={asked.pickup}
        error={errors.pickup?.message}
        onChange={(point) =>
          form.setValue('pickup', point, { shouldValidate: true })
        }
      />
      <FormTextField
        inSheet
        wraps
        control={form.control}
        name="note"
        label={t('tripDetail.sheet.note')}
      />
    </Sheet>
  );
}
