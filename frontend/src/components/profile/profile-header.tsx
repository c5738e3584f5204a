import type { Person } from '@carpool/common';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { AppText } from '../ui/app-text';
import { Avatar } from '../ui/avatar';
import { Column, MainColumn, Row } from '../ui/layout';

interface Props {
  person: Person;
  /** An icon button at the end of the name. */
  children?: ReactNode;
}

function Figure({
  value,
  label,
}: Record<'value' | 'label', string>): ReactElement {
  return (
    <Column gap="none" accessible>
      <AppText variant="title">{value}</AppText>
      <AppText variant="meta">{label}</AppText>
    </Column>
  );
}

export function ProfileHeader({ person, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row wrap gap="m">
      <Avatar person={person} size={80} />
      <MainColumn gap="xs">
        <Row gap="none">
          <AppText grow variant="heading" style={styles.name}>
            {format.name(person)}
          </AppText>
          {children}
        </Row>
        <Row wrap gap="l" style={styles.figures}>
          <Figure
            value={
              person.tripsCompleted
                ? format.number(person.tripsCompleted)
                : t('settings.noTrips')
            }
            label={t('settings.tripsCompleted', {
              count: person.tripsCompleted,
            })}
          />
          <Figure
            value={t(`common.gender.${person.gender}`)}
            label={t('signIn.gender')}
          />
        </Row>
      </MainColumn>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 22 },
  figures: { rowGap: 0 },
});
