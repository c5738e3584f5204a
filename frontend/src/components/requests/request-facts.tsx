// The details that requests and standing seats show alike.
import {
  chosenPickup,
  type CircleName,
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
import { inReadersLanguage } from '../../services/quick-reasons';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Fact } from '../ui/fact';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';

export function Facts({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="m" style={{ rowGap: SPACE.xs }}>
      {children}
    </Row>
  );
}

/** What makes someone a colleague or a neighbour, not a stranger. */
export function SharedCirclesFact({
  circles = [],
}: {
  circles?: CircleName[];
}): ReactElement | null {
  const { t } = useTranslation();
  return circles.length > 0 ? (
    <Fact
      icon="people-circle"
      colour="success"
      text={t('common.list', { items: circles.map(({ name }) => name) })}
    />
  ) : null;
}

export function TiesFacts({
  ties: { ridesTogether, sharedCircles, isTrusted },
  rider,
}: {
  ties: RiderTies;
  rider: { gender: Gender };
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Facts>
      <Fact
        icon="car-outline"
        text={t('requests.ridesTogether', { count: ridesTogether })}
      />
      <SharedCirclesFact circles={sharedCircles} />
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
        address: format.address(point.address),
        distance: format.distance(distanceM(point, startOf(route))),
      })
    : t('requests.pickupAtStart');
  return <Fact icon="location-outline" text={text} />;
}

/** A person's own words, if there are any. */
export function Words({
  text,
  isMine,
}: {
  text?: string;
  isMine?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  return text ? (
    <Row gap="xs" style={styles.bubble}>
      <Icon name="chatbubble-outline" size={16} colour="textSecondary" />
      <AppText variant="meta" colour="text">
        {isMine
          ? t('requests.youWrote', { words: inReadersLanguage(text) })
          : inReadersLanguage(text)}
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
