import type { Person } from '@carpool/common';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonLine } from '../trips/person-line';
import { PersonActions } from '../trust/person-actions';
import { Column } from '../ui/layout';

interface Props {
  rider: Person;
  /** Takes back their seat on the trip in view. */
  onRemove?: () => void;
  /** More icon buttons. */
  children?: ReactNode;
}

/** A rider and the menu to trust, remove, block or report them. Put it in a row. */
export function RiderLine({ rider, onRemove, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column grow>
      <PersonLine person={rider}>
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
        {children}
      </PersonLine>
    </Column>
  );
}
