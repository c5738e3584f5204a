import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../styles/theme';
import { MAX_APP_WIDTH, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { OfflineBar } from '../ui/offline-bar';

interface Props {
  title: string;
  onBack: () => void;
  children: ReactNode;
}

/** A modal and not a screen of the stack, so that it also opens over a sheet. */
export function PickerFrame({ title, onBack, children }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onBack}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <View style={{ flex: 1, paddingTop: top, paddingBottom: bottom }}>
          <OfflineBar />
          <Row gap="xs" style={styles.header}>
            <IconButton
              icon="arrow-back"
              name={t('common.back')}
              onPress={onBack}
            />
            <AppText
              grow
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </AppText>
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  page: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    alignSelf: 'center',
    backgroundColor: colours.surface,
  },
  header: { padding: SPACE.s },
}));
