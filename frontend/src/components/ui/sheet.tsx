import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../styles/tokens';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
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

function OpenSheet({
  onClose,
  title,
  children,
}: Omit<Props, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const isWanted = useRef(true);

  useLayoutEffect(() => {
    const sheet = modal.current;
    isWanted.current = true;
    sheet?.present();
    // The sheet slides away after this unmounts, and reports its dismissal then.
    return () => {
      isWanted.current = false;
      sheet?.dismiss();
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={() => isWanted.current && onClose()}
      overDragResistanceFactor={0}
      stackBehavior="push"
      topInset={insets.top + SPACE.xl}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          gap="m"
          style={[styles.content, { paddingBottom: insets.bottom + SPACE.l }]}
        >
          <Row gap="none" style={styles.header}>
            <AppText grow centred role="heading" variant="heading">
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
    </BottomSheetModal>
  );
}

/** A bottom sheet as tall as its content. Text fields in it need `inSheet`. */
export function Sheet({ isOpen, ...sheet }: Props): ReactElement | null {
  return isOpen ? <OpenSheet {...sheet} /> : null;
}

const useStyles = themedStyles((colours) => ({
  background: {
    backgroundColor: colours.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
  header: { paddingStart: TOUCH_TARGET, marginHorizontal: -SPACE.s },
}));
