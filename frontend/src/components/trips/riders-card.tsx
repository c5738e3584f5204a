import type { ReactElement, ReactNode } from 'react';
import { useMe } from '../../hooks/use-me';
import { useTripRiders } from '../../hooks/use-requests';
import { PersonActions } from '../trust/person-actions';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Column, Row } from '../ui/layout';
import { PersonLine } from './person-line';

interface Props {
  tripId: string;
  title: string;
  isDriving?: boolean;
  /** Keeps the card in view when no one else is aboard. */
  children?: ReactNode;
}

/** The other people in the car, for someone who is aboard. */
export function RidersCard({
  tripId,
  title,
  isDriving,
  children,
}: Props): ReactElement | null {
  const { id: myId } = useMe();
  const others = (useTripRiders(tripId).data ?? []).filter(
    ({ passenger }) => passenger.id !== myId,
  );
  if (others.length === 0 && !children) return null;
  return (
    <Card testID="riders-card">
      {others.length > 0 && (
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      )}
      {others.map(({ id, passenger }) => (
        <Row key={id} gap="none">
          <Column grow>
            <PersonLine person={passenger} />
          </Column>
          <PersonActions person={passenger} canTrust={isDriving} />
        </Row>
      ))}
      {children}
    </Card>
  );
}
