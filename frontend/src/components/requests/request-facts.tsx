// The details that requests and standing seats show alike.
import {
  chosenPickup,
  distanceM,
  type Gender,
  type Point,
  type RiderTies,
  type RoutePoints,
  startOf,
} from '@carpool/common';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { about } from '../../services/i18n';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Fact } from '../ui/fact';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { inReadersLanguage } from '../../services/quick-reasons';

export function Facts({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="m" style={{ rowGap: SPACE.xs }}>
      {children}
    </Row>
  );
}

export function TiesFacts({
  ties: { ridesTogether, sharedCircles, isTrusted },
  rider,
}: {
  ties: RiderTies;
  rider: { gender: Gender };
}): ReactElement {
  const { t } = useTranslation();
  const circles = sharedCircles.map(({ name }) => name);
  return (
    <Facts>
      <Fact
        icon="car-outline"
        text={t('requests.ridesTogether', { count: ridesTogether })}
      />
      {circles.length > 0 && (
        <Fact
          icon="people-circle-outline"
          text={t('common.list', { items: circles })}
        />
      )}
      {isTrusted && (
        <Fact
          icon="shield-checkmark"
          colour="success"
          text={t('requests.trusted', about(rider))}
        />
      )}
    </Facts>
  );
}

export function PickupFact({
  pickup,
  route,
}: {
  pickup?: Point;
  route: RoutePoints;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const point = chosenPickup({ pickup }, route);
  const text = point
    ? t('requests.pickupAway', {
        address: point.address,
        distance: format.distance(distanceM(point, startOf(route))),
      })
    : t('requests.pickupAtStart');
  return <Fact icon="location-outline" text={text} />;
}

/** A person's own words, if there are any. */
export function Words({ text }: { text?: string }): ReactElement | null {
  const styles = useStyles();
  return text ? (
    <Row gap="xs" style={styles.bubble}>
      <Icon name="chatbubble-outline" size={16} colour="textSecondary" />
      <AppText variant="meta" colour="text">
        {inReadersLanguage(text)}
      </AppText>
    </Row>
  ) : null;
}

const useStyles = themedStyles((colours) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.box,
    backgroundColor: colours.page,
  },
}));
