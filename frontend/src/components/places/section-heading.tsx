import type { ReactElement } from 'react';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';

interface Props {
  title: string;
  /** A quiet heading, for a group in a list. */
  minor?: boolean;
  action?: { label: string; name?: string; onPress: () => void };
}

export function SectionHeading({ title, minor, action }: Props): ReactElement {
  return (
    <Row>
      <AppText grow bold role="heading" variant={minor ? 'meta' : 'title'}>
        {title}
      </AppText>
      {action && <Button kind="link" {...action} />}
    </Row>
  );
}
