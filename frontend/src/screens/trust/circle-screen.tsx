import type { Circle } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CircleMenu } from '../../components/trust/circle-menu';
import { InviteCard } from '../../components/trust/invite-card';
import { MemberCard } from '../../components/trust/member-card';
import { AppText } from '../../components/ui/app-text';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { GoneState } from '../../components/ui/gone-state';
import { Column } from '../../components/ui/layout';
import { QueryList } from '../../components/ui/query-list';
import { Screen } from '../../components/ui/screen';
import { PendingState } from '../../components/ui/states';
import { useCircles, useMembers } from '../../hooks/use-circles';
import { useSettings } from '../../stores/settings.store';
import { SPACE } from '../../styles/tokens';
import type { ScreenProps } from '../../utils/routes';

function Gone(): ReactElement {
  const { t } = useTranslation();
  return <GoneState icon="people-outline" title={t('trust.circles.gone')} />;
}

function Members({ circle }: { circle: Circle }): ReactElement {
  const { t } = useTranslation();
  const members = useMembers(circle.id);
  return (
    <QueryList
      query={members}
      items={members.data}
      renderItem={(member) => <MemberCard circle={circle} member={member} />}
      empty={<Gone />}
      header={
        <Column gap="l" style={styles.header}>
          {circle.inviteCode ? (
            <InviteCard name={circle.name} inviteCode={circle.inviteCode} />
          ) : (
            <Banner text={t('trust.circles.askOwner')} />
          )}
          <AppText role="heading" variant="title">
            {t('trust.circles.members', { count: circle.memberCount })}
          </AppText>
        </Column>
      }
    />
  );
}

/** What a circle is for. For its owner, inviting stays the main action. */
function RideButton({ circle }: { circle: Circle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDriver = useSettings((settings) => settings.role === 'driver');
  return (
    <Button
      kind={circle.inviteCode ? 'outline' : 'primary'}
      label={t(isDriver ? 'trust.circles.offerRide' : 'trips.findRide')}
      onPress={() =>
        isDriver
          ? navigation.navigate('OfferRide', { circleIds: [circle.id] })
          : navigation.navigate('RouteSearch')
      }
    />
  );
}

export function CircleScreen({ route }: ScreenProps<'Circle'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const circles = useCircles();
  const circle = circles.data?.find(({ id }) => id === route.params.id);

  return circle ? (
    <Screen
      fill
      title={circle.name}
      footer={<RideButton circle={circle} />}
      actions={
        <CircleMenu circle={circle} onGone={() => navigation.goBack()} />
      }
    >
      <Members circle={circle} />
    </Screen>
  ) : (
    <Screen title={t('trust.circles.title')}>
      {circles.data ? <Gone /> : <PendingState query={circles} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.s },
});
