import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/use-format';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';

/** From above to, so that long addresses in either script wrap cleanly. */
export function RouteLine({
  route,
}: {
  route: { fromAddress: string; toAddress: string };
}): ReactElement {
  const format = useFormat();
  return (
    <Column gap="xs">
      <Row>
        <Icon name="ellipse-outline" size={16} colour="route" />
        <AppText grow>{format.address(route.fromAddress)}</AppText>
      </Row>
      <Row>
        <Icon name="location" size={16} colour="pin" />
        <AppText grow>{format.address(route.toAddress)}</AppText>
      </Row>
    </Column>
  );
}
