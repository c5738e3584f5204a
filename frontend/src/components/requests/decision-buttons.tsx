import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';

interface Props {
  /** Whose request it is, or how many are selected. */
  of: string | number;
  onAccept: () => void;
  onDecline: () => void;
  inFlight?: string;
  cannotAccept?: boolean;
}

export function DecisionButtons({
  of,
  onAccept,
  onDecline,
  inFlight,
  cannotAccept,
}: Props): ReactElement {
  const { t } = useTranslation();
  const wording = (
    action: 'accept' | 'decline',
  ): { label: string; name?: string } =>
    typeof of === 'number'
      ? { label: t(`requests.${action}Many`, { number: of }) }
      : {
          label: t(`requests.${action}`),
          name: t(`requests.${action}Named`, { name: of }),
        };
  return (
    <Row wrap>
      <Button
        {...wording('decline')}
        grow
        writes
        kind="dangerOutline"
        busy={inFlight === 'decline'}
        disabled={inFlight === 'accept'}
        onPress={onDecline}
      />
      <Button
        {...wording('accept')}
        grow
        writes
        kind="success"
        busy={inFlight === 'accept'}
        disabled={cannotAccept || inFlight === 'decline'}
        onPress={onAccept}
      />
    </Row>
  );
}
