import type { ReactElement, ReactNode } from 'react';
import { useMe } from '../../hooks/use-me';
import { useTripRiders } from '../../hooks/use-requests';
import { PersonActions } from '../trust/person-actions';
import { Card } from '../ui/card';
import { PersonLine } from './person-line';

interface Props {
  tripId: string;
  isDriving?: boolean;
  /** What heads the list. */
  children: ReactNode;
}

/** The other people in the car, for someone who is aboard. */
export function RidersCard({
  tripId,
  isDriving,
  children,
}: Props): ReactElement | null {
  const { id: myId } = useMe();
  const others = (useTripRiders(tripId).data ?? []).filter(
    ({ passenger }) => passenger.id !== myId,
  );
  if (others.length === 0 && !isDriving) return null;
  return (
    <Card testID="riders-card">
      {children}
      {others.map(({ id, passenger }) => (
        <PersonLine key={id} person={passenger}>
          <PersonActions person={passenger} canTrust={isDriving} />
        </PersonLine>
      ))}
    </Card>
  );
}
