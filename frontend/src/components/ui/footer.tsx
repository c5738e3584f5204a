import type { ReactElement, ReactNode } from 'react';
import { themedStyles } from '../../styles/theme';
import { SPACE } from '../../styles/tokens';
import { Column } from './layout';

/** The bar under a screen's content that holds its main action. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <Column style={useStyles().footer}>{children}</Column>;
}

const useStyles = themedStyles((colours) => ({
  footer: {
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
    backgroundColor: colours.surface,
  },
}));
