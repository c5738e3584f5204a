import type { Circle } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CirclesOnlySwitch } from '../../components/profile/circles-only-switch';
import { CircleNameSheet } from '../../components/trust/circle-name-sheet';
import { CircleSummary } from '../../components/trust/circle-summary';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Icon } from '../../components/ui/icon';
import { Row } from '../../components/ui/layout';
import { QueryList } from '../../components/ui/query-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { useCircles } from '../../hooks/use-circles';
import { SPACE } from '../../styles/tokens';

export function CirclesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const circles = useCircles();
  const [isCreating, setCreating] = useState(false);
  const open = ({ id }: Circle): void => navigation.navigate('Circle', { id });

  return (
    <Screen
      fill
      title={t('trust.circles.title')}
      footer={
        <Row wrap>
          <Button
            grow
            kind="outline"
            label={t('trust.join.open')}
            onPress={() => navigation.navigate('JoinCircle')}
            writes
          />
          <Button
            grow
            kind="add"
            icon="add"
            label={t('trust.circles.create')}
            onPress={() => setCreating(true)}
            writes
          />
        </Row>
      }
    >
      <QueryList
        query={circles}
        items={circles.data}
        header={
          circles.data?.length ? (
            <View style={styles.header}>
              <Card>
                <CirclesOnlySwitch />
              </Card>
            </View>
          ) : undefined
        }
        renderItem={(circle) => (
          <Card onPress={() => open(circle)}>
            <Row>
              <CircleSummary circle={circle} />
              <Icon name="chevron-forward" colour="textMuted" />
            </Row>
          </Card>
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('trust.circles.none')}
            hint={t('trust.circles.noneHint')}
          />
        }
      />
      <CircleNameSheet
        isOpen={isCreating}
        onClose={() => setCreating(false)}
        onSaved={open}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACE.l } });
