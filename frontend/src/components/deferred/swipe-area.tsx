import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useIsRtl } from '../../stores/settings.store';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';

export interface SwipeProps {
  onAccept: () => void;
  onDecline: () => void;
  children: ReactNode;
}

/** Sideways travel before a drag stops counting as a scroll or a tap. */
const SLOP = 20;
/** Far enough that a thumb brushing the list decides nothing. */
const DECIDES_AT = 110;

/**
 * Along the reading direction accepts, against it declines. The library's own
 * Swipeable can't be used: on the web it doesn't know that Arabic is mirrored.
 */
export function SwipeArea({
  onAccept,
  onDecline,
  children,
}: SwipeProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const forward = useIsRtl() ? -1 : 1;
  const travel = useSharedValue(0);
  const pan = usePanGesture({
    enabled: !useIsOffline(),
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ translationX }) => {
      'worklet';
      travel.set(translationX * forward);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && Math.abs(travel.get()) >= DECIDES_AT) {
        scheduleOnRN(travel.get() > 0 ? onAccept : onDecline);
      }
      travel.set(withTiming(0));
    },
  });
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: travel.get() * forward }],
  }));
  const accepting = useAnimatedStyle(() => ({
    opacity: Math.max(0, Math.min(1, travel.get() / DECIDES_AT)),
  }));
  const declining = useAnimatedStyle(() => ({
    opacity: Math.max(0, Math.min(1, -travel.get() / DECIDES_AT)),
  }));

  return (
    <GestureHandlerRootView style={styles.area}>
      <Animated.View
        aria-hidden
        style={[styles.under, styles.accept, accepting]}
      >
        <Icon name="checkmark-circle" size={32} colour="onAccent" />
        <AppText bold colour="onAccent">
          {t('requests.accept')}
        </AppText>
      </Animated.View>
      <Animated.View
        aria-hidden
        style={[styles.under, styles.decline, declining]}
      >
        <Icon name="close-circle" size={32} colour="onAccent" />
        <AppText bold colour="onAccent">
          {t('requests.decline')}
        </AppText>
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={moved}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colours) => ({
  area: { flexGrow: 0 },
  under: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: SPACE.l,
    borderRadius: RADIUS.box,
  },
  accept: { alignItems: 'flex-start', backgroundColor: colours.success },
  decline: { alignItems: 'flex-end', backgroundColor: colours.danger },
}));
