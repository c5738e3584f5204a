import type { StandingSeat } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { themedStyles } from '../../styles/theme';
import { SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Avatar } from '../ui/avatar';
import { Fact } from '../ui/fact';
import { Icon } from '../ui/icon';
import { MainColumn, Row } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { SeatStatusFact } from './seat-facts';

/** A regular on their schedule's screen, which already shows the route and times. It opens their seat. */
export function RegularRow({ seat }: { seat: StandingSeat }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { passenger } = seat;
  const days = format.weekdays(seat.weekdays);
  return (
    <Tappable
      testID="regular"
      onPress={() =>
        navigation.navigate('StandingSeat', { standingSeatId: seat.id })
      }
      style={styles.row}
    >
      <Row grow wrap>
        <Avatar person={passenger} />
        <MainColumn gap="none">
          <AppText bold colour="heading">
            {format.name(passenger)}
          </AppText>
          <Row wrap style={{ rowGap: 0 }}>
            <Fact
              icon={passenger.gender}
              text={t(`common.gender.${passenger.gender}`)}
            />
            <Fact
              icon="repeat"
              text={
                seat.withReturn ? t('standingSeats.bothWays', { days }) : days
              }
            />
          </Row>
          {seat.needsConfirming && <SeatStatusFact seat={seat} />}
        </MainColumn>
      </Row>
      <Icon name="chevron-forward" colour="textMuted" />
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingTop: SPACE.s,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
}));
