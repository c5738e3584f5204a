import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { countOpenSheet } from '../../stores/sheets.store';
import { TITLE_GROWTH } from '../../styles/text-size';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Footer } from '../ui/footer';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';

export interface SheetProps {
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** Stays in view under content that scrolls: the sheet's main action. */
  footer?: ReactNode;
}

// The library's own backdrop, background and handle carry English labels.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function OpenSheet({
  onClose,
  title,
  children,
  footer,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => countOpenSheet(), []);
  // The library moves clear of the keyboard only for the sheet's own fields.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <Animated.View
      accessibilityViewIsModal
      exiting={FadeOut.duration(150)}
      style={StyleSheet.absoluteFill}
    >
      <GestureHandlerRootView>
        <BottomSheet
          onClose={onClose}
          enablePanDownToClose
          overDragResistanceFactor={0}
          topInset={insets.top + SPACE.xl}
          keyboardBlurBehavior="restore"
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={null}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={styles.dialog}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {/* The sheet takes its height from this alone, so it holds the room that the footer covers. */}
              <Column
                gap="m"
                style={[
                  styles.content,
                  {
                    paddingBottom:
                      SPACE.l + (footer ? footerHeight : insets.bottom),
                  },
                ]}
              >
                <Row gap="none" style={styles.header}>
                  <AppText
                    grow
                    centred
                    role="heading"
                    variant="heading"
                    maxFontSizeMultiplier={TITLE_GROWTH}
                  >
                    {title}
                  </AppText>
                  <IconButton
                    icon="close"
                    name={t('common.close')}
                    onPress={onClose}
                  />
                </Row>
                {children}
              </Column>
            </BottomSheetScrollView>
            {footer ? (
              <View
                onLayout={({ nativeEvent }) =>
                  setFooterHeight(nativeEvent.layout.height)
                }
                style={[
                  styles.footer,
                  { marginTop: -footerHeight, paddingBottom: insets.bottom },
                ]}
              >
                <Footer>{footer}</Footer>
              </View>
            ) : null}
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </Animated.View>
  );
}

const useStyles = themedStyles((colours) => ({
  background: {
    backgroundColor: colours.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dialog: { flex: 1 },
  footer: { backgroundColor: colours.surface },
  content: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
  header: { paddingStart: TOUCH_TARGET, marginHorizontal: -SPACE.s },
}));
