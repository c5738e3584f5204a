import type { Point } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../styles/theme';
import {
  CONTROL_HEIGHT,
  RADIUS,
  SOFT_SHADOW,
  SPACE,
} from '../../styles/tokens';
import { Fact } from '../ui/fact';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';
import { PointButton } from './point-button';

export interface Ends {
  from: Point | null;
  to: Point | null;
}

interface Props extends Ends {
  onChange: (ends: Ends) => void;
  error?: string;
}

/** A start above a destination, and a button that swaps them. */
export function EndsField({ from, to, onChange, error }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row gap="none" style={styles.card}>
        <Column grow gap="none">
          <PointButton
            label={t('places.from')}
            placeholder={t('places.whereFrom')}
            title={t('places.whereFrom')}
            icon="ellipse-outline"
            colour="route"
            value={from}
            onChange={(point) => onChange({ from: point, to })}
            style={styles.end}
          />
          <View style={styles.rule} />
          <PointButton
            label={t('places.to')}
            placeholder={t('places.whereTo')}
            title={t('places.whereTo')}
            icon="location"
            colour="pin"
            value={to}
            near={from}
            onChange={(point) => onChange({ from, to: point })}
            style={styles.end}
          />
        </Column>
        <IconButton
          icon="swap-vertical"
          colour="primary"
          name={t('places.swap')}
          disabled={!from && !to}
          onPress={() => onChange({ from: to, to: from })}
        />
      </Row>
      {error ? (
        <View role="alert">
          <Fact icon="alert-circle" text={error} colour="danger" />
        </View>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    paddingStart: SPACE.m,
    paddingEnd: SPACE.xs,
    borderRadius: RADIUS.box,
    backgroundColor: colours.surface,
    boxShadow: SOFT_SHADOW,
  },
  end: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
  },
  rule: { height: 1, marginStart: SPACE.xl, backgroundColor: colours.divider },
}));
