import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles, usePalette } from '../../styles/theme';
import { RADIUS, SOFT_SHADOW, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { type MapMarker, MARKER_SIZE } from './map-props';

type Props = Pick<
  MapMarker,
  'character' | 'icon' | 'colour' | 'caption' | 'badge' | 'stale'
>;

const CAPTION_WIDTH = 140;
const CAPTION_ROOM = 24;
const BADGE_SIZE = 24;
const BADGE_ROOM = 10;

/** The ring is at the centre of the view, with a caption, a badge or neither. */
export const RingMarker = memo(function RingMarker({
  character,
  icon = 'location',
  colour = 'route',
  caption,
  badge,
  stale,
}: Props): ReactElement {
  const styles = useStyles();
  const shown = stale ? 'textMuted' : colour;
  return (
    <View
      style={[badge && styles.badged, Boolean(caption) && styles.captioned]}
    >
      <View style={[styles.ring, { borderColor: usePalette()[shown] }]}>
        {character ? (
          <AppText bold centred colour={shown} allowFontScaling={false}>
            {character}
          </AppText>
        ) : (
          <Icon name={icon} colour={shown} />
        )}
      </View>
      {badge && (
        <View testID="marker-badge" style={styles.badge}>
          <Icon name={badge} size={14} colour="onAccent" />
        </View>
      )}
      {caption ? (
        <View style={styles.caption}>
          <AppText variant="caption" numberOfLines={1} allowFontScaling={false}>
            {caption}
          </AppText>
        </View>
      ) : null}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  // Android draws a marker into a bitmap of its own size, so nothing may overflow.
  captioned: {
    alignItems: 'center',
    gap: 2,
    height: MARKER_SIZE + 2 * CAPTION_ROOM,
    paddingTop: CAPTION_ROOM,
  },
  badged: { padding: BADGE_ROOM },
  badge: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colours.pin,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    backgroundColor: colours.surface,
    boxShadow: SOFT_SHADOW,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: {
    maxWidth: CAPTION_WIDTH,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.box,
    backgroundColor: colours.surface,
  },
}));
