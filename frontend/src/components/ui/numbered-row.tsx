import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { AppText } from './app-text';
import { Column, Row } from './layout';

interface Props {
  number: number;
  /** The last row has no connector to the next. */
  isLast: boolean;
  children: ReactNode;
  testID?: string;
}

const DISC = 24;

/** One stop in an order. Stack them with no gap. */
export function NumberedRow({
  number,
  isLast,
  children,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID}>
      <Row style={styles.row}>
        <View style={styles.disc}>
          <AppText
            variant="caption"
            bold
            centred
            maxFontSizeMultiplier={1.4}
            colour="onAccent"
          >
            {useFormat().number(number)}
          </AppText>
        </View>
        <Column grow gap="xs">
          {children}
        </Column>
      </Row>
      {!isLast && <View style={styles.connector} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    padding: SPACE.s,
    borderWidth: 1,
    borderColor: colours.divider,
    borderRadius: RADIUS.box,
    backgroundColor: colours.surface,
  },
  disc: {
    minWidth: DISC,
    minHeight: DISC,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.route,
  },
  connector: {
    width: 2,
    height: SPACE.s,
    marginStart: SPACE.s + DISC / 2,
    backgroundColor: colours.route,
  },
}));
