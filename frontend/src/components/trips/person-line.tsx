import type { NamedPerson, Person } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { AppText } from '../ui/app-text';
import { Avatar } from '../ui/avatar';
import { Fact } from '../ui/fact';
import { MainColumn, Row } from '../ui/layout';

/** Who someone is, wherever a ride is arranged: photo, name, gender and trips. */
export function PersonLine({
  person,
}: {
  person: NamedPerson & Partial<Person>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Avatar person={person} />
      <MainColumn gap="none">
        <AppText bold colour="heading">
          {useFormat().name(person)}
        </AppText>
        <Row wrap style={{ rowGap: 0 }}>
          <Fact
            icon={person.gender}
            text={t(`common.gender.${person.gender}`)}
          />
          {person.tripsCompleted !== undefined && (
            <Fact
              icon="checkmark-done"
              text={t('common.tripsCompleted', {
                count: person.tripsCompleted,
              })}
            />
          )}
        </Row>
      </MainColumn>
    </Row>
  );
}
