import type { PlaceKind } from '@carpool/common';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../styles/text-size';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Tappable } from '../ui/tappable';

export const KIND_ICONS = {
  home: 'home',
  work: 'briefcase',
  custom: 'bookmark',
} as const satisfies Record<PlaceKind, IconName>;

interface Props {
  icon: IconName;
  title: string;
  /** Lines under the title. Empty ones are left out. */
  details?: (string | undefined)[];
  fill?: 'field' | 'sage' | 'sky';
  /** Without it, the row may hold buttons of its own. */
  onPress?: () => void;
  /** What stands at the row's end. */
  children?: ReactNode;
  testID?: string;
}

const DISC = 40;

export function PlaceRow({
  icon,
  title,
  details = [],
  fill = 'field',
  onPress,
  children,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const row = (
    <Row gap="m" style={styles.row} testID={testID}>
      {!isLargeText && (
        <View style={[styles.disc, styles[fill]]}>
          <Icon name={icon} colour="text" />
        </View>
      )}
      <Column grow gap="none">
        <AppText bold colour="heading">
          {title}
        </AppText>
        {[...new Set(details)].map((detail) =>
          detail && detail !== title ? (
            <AppText key={detail} variant="meta">
              {detail}
            </AppText>
          ) : null,
        )}
      </Column>
      {children}
    </Row>
  );
  return onPress ? <Tappable onPress={onPress}>{row}</Tappable> : row;
}

const useStyles = themedStyles((colours) => ({
  row: { minHeight: DISC + SPACE.s, paddingVertical: SPACE.xs },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  field: { backgroundColor: colours.field },
  sage: { backgroundColor: colours.sage },
  sky: { backgroundColor: colours.sky },
}));
