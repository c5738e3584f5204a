import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SOFT_SHADOW, SPACE } from '../../styles/tokens';
import { Fact } from '../ui/fact';

interface Props {
  text?: string;
  error?: string;
}

/** A line over the top of a map: what a finger can do there, or what went wrong. */
export function MapHint({ text, error }: Props): ReactElement | null {
  const styles = useStyles();
  if (!error && !text) return null;
  return (
    <View style={styles.strip}>
      <View role={error ? 'alert' : undefined} style={styles.hint}>
        {error ? (
          <Fact icon="alert-circle" colour="danger" text={error} />
        ) : (
          <Fact
            maxFontSizeMultiplier={1.4}
            icon="hand-left-outline"
            text={text ?? ''}
          />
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
