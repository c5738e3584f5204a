import type { ReactElement, ReactNode } from 'react';
import { themedStyles } from '../../styles/theme';
import { type ColourName, RADIUS, SPACE } from '../../styles/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';

interface Props {
  text: string;
  icon?: IconName;
  colour?: ColourName;
  /** Buttons for what to do about it. */
  children?: ReactNode;
}

/** Something that the user should know before going on. */
export function Banner({
  text,
  icon = 'information-circle-outline',
  colour = 'primary',
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.banner}>
      <Row>
        <Icon name={icon} size={24} colour={colour} />
        <AppText grow variant="meta" colour="text">
          {text}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  banner: {
    padding: SPACE.m,
    borderRadius: RADIUS.box,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.surface,
  },
}));
