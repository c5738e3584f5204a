import type { Person } from '@carpool/common';
import type { ReactElement } from 'react';
import { PersonLine } from '../trips/person-line';
import { PersonActions } from '../trust/person-actions';
import { Column } from '../ui/layout';

/** A rider and the menu to trust, block or report them. Put it in a row. */
export function RiderLine({ rider }: { rider: Person }): ReactElement {
  return (
    <>
      <Column grow>
        <PersonLine person={rider} />
      </Column>
      <PersonActions canTrust person={rider} />
    </>
  );
}
