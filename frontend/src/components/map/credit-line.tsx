import type { GeoCredit } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsRtl } from '../../stores/settings.store';
import { themedStyles } from '../../styles/theme';
import { SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';

interface Props {
  credits: GeoCredit[];
}

/** Names the data's sources in a corner of the map. */
export function CreditLine({ credits }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Without the mark, the Latin names would run as one piece, and part "contributors" from its own.
  const dot = useIsRtl() ? '\u200f · ' : ' · ';
  return (
    <View style={styles.corner}>
      <AppText variant="caption" allowFontScaling={false} style={styles.text}>
        {credits.map((credit) => t(`map.credits.${credit}`)).join(dot)}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  corner: {
    position: 'absolute',
    end: SPACE.xs,
    bottom: 2,
    paddingHorizontal: SPACE.xs,
    borderRadius: SPACE.xs,
    backgroundColor: colours.surface,
    pointerEvents: 'none',
  },
  text: { fontSize: 10, lineHeight: 14 },
}));
