import {
  Toast,
  toast as toaster,
  type ToastT,
  useToasts,
} from '@tamagui/toast';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { connectToasts, dismissToasts } from '../../services/toasts';
import { useFooter } from '../../stores/footer.store';
import { useSheets } from '../../stores/sheets.store';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SOFT_SHADOW, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { MainColumn, Row } from '../ui/layout';

const ABOVE_TAB_BAR = 80;

function ToastCard({ toast }: { toast: ToastT }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { action, duration } = toast;
  const isError = toast.type === 'error';
  useEffect(() => {
    const timer = setTimeout(dismissToasts, duration);
    return () => clearTimeout(timer);
  }, [duration]);

  return (
    <Row role="alert" testID="toast" style={styles.card}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={24}
        colour={isError ? 'danger' : 'success'}
      />
      <Row grow wrap style={styles.words}>
        <MainColumn>
          <AppText variant="meta" colour="text">
            {String(toast.title)}
          </AppText>
        </MainColumn>
        {action && (
          <Button
            kind="link"
            label={action.label}
            onPress={() => {
              dismissToasts();
              action.onClick?.(undefined as never);
            }}
          />
        )}
      </Row>
      <IconButton
        icon="close"
        name={t('common.dismiss')}
        onPress={dismissToasts}
      />
    </Row>
  );
}

function LatestToast(): ReactElement | null {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const aboveFooter = useFooter(({ reach }) => reach + SPACE.xs);
  // A sheet's buttons are at the bottom, at any height.
  const place = useSheets(({ open }) => open > 0)
    ? { top: top + SPACE.xs }
    : { bottom: Math.max(bottom + ABOVE_TAB_BAR, aboveFooter) };
  const toast = useToasts().toasts.find((candidate) => !candidate.delete);
  return toast ? (
    <View style={[styles.viewport, place]}>
      <ToastCard key={toast.id} toast={toast} />
    </View>
  ) : null;
}

/** Tamagui keeps the toasts; they are drawn here so that they mirror, wrap and follow the theme. */
export function Toasts(): ReactElement {
  useEffect(() => connectToasts(toaster), []);
  return (
    <Toast>
      <LatestToast />
    </Toast>
  );
}

const useStyles = themedStyles((colours) => ({
  viewport: {
    position: 'absolute',
    start: SPACE.s,
    end: SPACE.s,
    zIndex: 1000,
  },
  words: { rowGap: 0 },
  card: {
    paddingStart: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.box,
    borderWidth: 1,
    borderColor: colours.controlBorder,
    backgroundColor: colours.surface,
    boxShadow: SOFT_SHADOW,
  },
}));
