import {
  countDates,
  type StandingLeg,
  type StandingSeat,
  type TermsChange,
  unbookedDays,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useStandingSeatAction } from '../../hooks/use-standing-seats';
import { AppText } from '../ui/app-text';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';

/** What keeps days from being booked, where one tap by the rider puts it right. */
export function ChangedTerms({
  seat,
}: {
  seat: StandingSeat;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useStandingSeatAction();
  const freed = unbookedDays(seat).filter(({ reason }) => !reason);
  if (!seat.needsConfirming && freed.length === 0) return null;

  const describe = (
    { schedule, agreed }: StandingLeg,
    change: TermsChange,
  ): string =>
    t(`standingSeats.changes.${change}`, {
      before: format.money(agreed.fuelCost),
      after: format.money(schedule.fuelCost),
      route: format.route(schedule),
      address: format.address(schedule.fromAddress),
    });
  const changes = new Set(
    seat.legs.flatMap((leg) =>
      leg.toConfirm.map((change) => describe(leg, change)),
    ),
  );
  return (
    <Banner
      icon="alert-circle"
      colour="pin"
      text={
        seat.needsConfirming
          ? t('standingSeats.needsConfirming')
          : t('standingSeats.unbooked', { count: countDates(freed) })
      }
    >
      {[...changes].map((change) => (
        <AppText key={change} bold variant="meta" colour="heading">
          {change}
        </AppText>
      ))}
      <Button
        writes
        label={t(
          seat.needsConfirming
            ? 'standingSeats.confirm'
            : 'standingSeats.bookFreed',
        )}
        busy={write.isPending}
        onPress={() =>
          write.run({ id: seat.id, action: 'confirm', termsKey: seat.termsKey })
        }
      />
    </Banner>
  );
}
