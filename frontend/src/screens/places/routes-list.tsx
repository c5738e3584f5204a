import type { SavedRoute } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RouteFacts } from '../../components/places/route-facts';
import { RouteLine } from '../../components/trips/route-line';
import { AppText } from '../../components/ui/app-text';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Fact } from '../../components/ui/fact';
import { ScreenFooter } from '../../components/ui/screen-footer';
import { Row } from '../../components/ui/layout';
import { QueryList } from '../../components/ui/query-list';
import { EmptyState } from '../../components/ui/states';
import { useSavedRoutes } from '../../hooks/use-saved-routes';
import { SPACE } from '../../styles/tokens';

function RouteCard({ route }: { route: SavedRoute }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      testID="route-card"
      onPress={() => navigation.navigate('SavedRoute', { routeId: route.id })}
    >
      <AppText variant="title">{route.label}</AppText>
      <RouteLine
        route={{ fromAddress: route.from.address, toAddress: route.to.address }}
      />
      <Row wrap gap="m" style={styles.facts}>
        <RouteFacts route={route} />
        {route.alert && (
          <Fact
            icon="notifications"
            colour="success"
            text={t('places.route.alertOn')}
          />
        )}
      </Row>
    </Card>
  );
}

export function RoutesList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSavedRoutes();
  return (
    <>
      <QueryList
        query={query}
        items={query.data}
        renderItem={(route) => <RouteCard route={route} />}
        empty={
          <EmptyState
            icon="trail-sign-outline"
            title={t('places.route.none')}
            hint={t('places.route.noneHint')}
          />
        }
      />
      <ScreenFooter>
        <Button
          writes
          kind="add"
          icon="add"
          label={t('places.route.add')}
          onPress={() => navigation.navigate('RouteForm')}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { rowGap: SPACE.xs },
});
