import type { NamedPerson, Person } from '@carpool/common';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useIsLargeText } from '../../styles/text-size';
import { AppText } from '../ui/app-text';
import { Avatar } from '../ui/avatar';
import { Fact } from '../ui/fact';
import { Column, Row } from '../ui/layout';

interface Props {
  person: NamedPerson & Partial<Person>;
  /** Icon buttons for the end of the line. */
  children?: ReactNode;
}

/** Who someone is, wherever a ride is arranged: photo, name, gender and trips. */
export function PersonLine({ person, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isLarge = useIsLargeText();
  const { gender, tripsCompleted: count } = person;
  const words = (
    <>
      <AppText bold colour="heading">
        {useFormat().name(person)}
      </AppText>
      <Row wrap style={styles.facts}>
        <Fact icon={gender} text={t(`common.gender.${gender}`)} />
        {count !== undefined && (
          <Fact
            icon="checkmark-done"
            text={t('common.tripsCompleted', { count })}
          />
        )}
      </Row>
    </>
  );
  // Large words go under the photo and buttons, or a long name would break in the middle.
  return (
    <Column gap="none">
      <Row>
        <Avatar person={person} />
        <Row grow gap="none">
          <Column grow gap="none">
            {!isLarge && words}
          </Column>
          {children}
        </Row>
      </Row>
      {isLarge && words}
    </Column>
  );
}

const styles = StyleSheet.create({ facts: { rowGap: 0 } });
