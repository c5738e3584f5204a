import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TITLE_GROWTH } from '../../styles/text-size';
import { themedStyles } from '../../styles/theme';
import { SPACE, TOUCH_TARGET } from '../../styles/tokens';
import { AppText } from './app-text';
import { ScreenFooter } from './screen-footer';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { OfflineBar } from './offline-bar';

interface Props {
  title?: string;
  /** Icon buttons at the end of the title. */
  actions?: ReactNode;
  /** Stays in view at the bottom: the screen's main action. */
  footer?: ReactNode;
  /** The content brings its own list or map, so it gets no scrolling or padding. */
  fill?: boolean;
  children: ReactNode;
}

// In a browser, a tab that is only covered would still take keyboard focus.
const COVERED = Platform.select({ web: { visibility: 'hidden' } }) as ViewStyle;

/** The frame of every screen: safe areas, title, back button, offline bar, keyboard. */
export function Screen({
  title,
  actions,
  footer,
  fill,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFocused = useIsFocused();
  const state = navigation.getState();
  const isTab = state?.type === 'tab';
  const hasBack = !isTab && state?.routes[0]?.key !== key;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, isTab && !isFocused && COVERED]}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom },
        ]}
      >
        <OfflineBar />
        {title !== undefined && (
          <Row
            gap="xs"
            style={[styles.header, hasBack && styles.headerWithBack]}
          >
            {hasBack && (
              <IconButton
                icon="arrow-back"
                name={t('common.back')}
                onPress={() => navigation.goBack()}
              />
            )}
            <AppText
              grow
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={TITLE_GROWTH}
              style={!hasBack && styles.rootTitle}
            >
              {title}
            </AppText>
            {actions}
          </Row>
        )}
        {fill ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  header: {
    minHeight: TOUCH_TARGET + SPACE.l,
    paddingVertical: SPACE.s,
    paddingStart: SPACE.l,
    paddingEnd: SPACE.s,
  },
  headerWithBack: { paddingStart: SPACE.s },
  rootTitle: { fontSize: 24 },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    padding: SPACE.l,
    paddingTop: SPACE.xs,
    gap: SPACE.m,
  },
}));
