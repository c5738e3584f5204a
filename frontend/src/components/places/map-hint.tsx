import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFailedMaps } from '../../stores/map.store';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SOFT_SHADOW, SPACE } from '../../styles/tokens';
import { Fact } from '../ui/fact';
import type { IconName } from '../ui/icon';

interface Props {
  text?: string;
  icon?: IconName;
  error?: string;
}

/** A line over the top of a map: what a finger can do there, or what went wrong. */
export function MapHint({
  text,
  icon = 'hand-left-outline',
  error,
}: Props): ReactElement | null {
  const styles = useStyles();
  const hasNoMap = useFailedMaps(({ count }) => count > 0);
  if (!error && (!text || hasNoMap)) return null;
  return (
    <View style={styles.strip}>
      <View role={error ? 'alert' : undefined} style={styles.hint}>
        {error ? (
          <Fact icon="alert-circle" colour="danger" text={error} />
        ) : (
          <Fact maxFontSizeMultiplier={1.4} icon={icon} text={text ?? ''} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: {
    position: 'absolute',
    top: SPACE.s,
    start: SPACE.l,
    end: SPACE.l,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hint: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.box,
    backgroundColor: colours.surface,
    boxShadow: SOFT_SHADOW,
  },
}));
