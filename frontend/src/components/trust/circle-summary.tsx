import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Fact } from '../ui/fact';
import { Icon } from '../ui/icon';
import { MainColumn, Row } from '../ui/layout';

interface Props {
  circle: { name: string; memberCount: number; inviteCode?: string };
}

export function CircleSummary({ circle }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row wrap gap="m" style={styles.summary}>
      <View style={styles.disc}>
        <Icon name="people" size={26} colour="text" />
      </View>
      <MainColumn gap="none">
        <AppText variant="title">{circle.name}</AppText>
        <Row wrap style={styles.facts}>
          <Fact
            icon="person-outline"
            text={t('trust.circles.members', { count: circle.memberCount })}
          />
          {circle.inviteCode ? (
            <Fact icon="key-outline" text={t('trust.circles.yours')} />
          ) : null}
        </Row>
      </MainColumn>
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  summary: { flexGrow: 1, flexShrink: 1, rowGap: SPACE.xs },
  disc: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.sage,
  },
  facts: { rowGap: 0 },
}));
