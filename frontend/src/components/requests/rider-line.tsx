import type { Person } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonLine } from '../trips/person-line';
import { PersonActions } from '../trust/person-actions';
import { Column } from '../ui/layout';

interface Props {
  rider: Person;
  /** Takes back their seat on the trip in view. */
  onRemove?: () => void;
}

/** A rider and the menu to trust, remove, block or report them. Put it in a row. */
export function RiderLine({ rider, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Column grow>
        <PersonLine person={rider} />
      </Column>
      <PersonActions
        canTrust
        person={rider}
        extra={
          onRemove && {
            icon: 'person-remove-outline',
            colour: 'danger',
            label: t('requests.removeFromTrip'),
            onPress: onRemove,
          }
        }
      />
    </>
  );
}
