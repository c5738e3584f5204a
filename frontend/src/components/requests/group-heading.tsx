import type { IncomingRequest } from '@carpool/common';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import type { Selection } from '../../hooks/use-selection';
import { SPACE } from '../../styles/tokens';
import type { Grouping } from '../../utils/request-rows';
import { Column, Row } from '../ui/layout';
import { RiderLine } from './rider-line';
import { TiesFacts } from './request-facts';
import { SelectBox } from './select-box';
import { TripButton } from './trip-button';

interface Props {
  first: IncomingRequest;
  requests: IncomingRequest[];
  grouping: Grouping;
  selection?: Selection<IncomingRequest>;
}

/** The trip or the rider that the cards below have in common. */
export function GroupHeading({
  first,
  requests,
  grouping,
  selection,
}: Props): ReactElement {
  const format = useFormat();
  const { trip, passenger } = first;
  const isByTrip = grouping === 'trip';
  return (
    <Column gap="xs" testID="request-group" style={styles.heading}>
      <Row gap="none">
        {isByTrip ? (
          <TripButton trip={trip} isAwaited={first.status === 'pending'} />
        ) : (
          <RiderLine rider={passenger} />
        )}
        {selection && requests.length > 1 && (
          <SelectBox
            name={isByTrip ? format.departure(trip) : format.name(passenger)}
            requests={requests}
            selection={selection}
          />
        )}
      </Row>
      {!isByTrip && <TiesFacts ties={first} rider={passenger} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Its tick box lines up with those on the cards.
  heading: { paddingTop: SPACE.xs, paddingEnd: SPACE.m },
});
