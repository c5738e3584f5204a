import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useLink } from '../../stores/link.store';
import { LARGE_TEXT } from '../../styles/text-size';
import { themedStyles } from '../../styles/theme';
import { SPACE } from '../../styles/tokens';
import { Fact } from './fact';
import { Row } from './layout';

export function OfflineBar(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isLost = useLink((link) => link.isLost);
  return isOffline || isLost ? (
    <Row role="alert" style={styles.bar}>
      <Fact
        icon="cloud-offline-outline"
        text={t(isOffline ? 'common.offline' : 'common.reconnecting')}
        maxFontSizeMultiplier={LARGE_TEXT}
        colour="page"
      />
    </Row>
  ) : null;
}

const useStyles = themedStyles((colours) => ({
  bar: {
    justifyContent: 'center',
    padding: SPACE.xs,
    backgroundColor: colours.heading,
  },
}));
