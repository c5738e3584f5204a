import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonLine } from '../../components/trips/person-line';
import { AppText } from '../../components/ui/app-text';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { QueryList } from '../../components/ui/query-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { TextTabs } from '../../components/ui/text-tabs';
import { useFormat } from '../../hooks/use-format';
import { useChangeList, usePeople } from '../../hooks/use-people';
import type { PeopleList } from '../../services/people-service';
import { SPACE } from '../../styles/tokens';

const LISTS = ['trusted', 'blocks'] as const;
const ICONS = {
  trusted: 'shield-checkmark-outline',
  blocks: 'ban-outline',
} as const;

export function TrustedAndBlockedScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [list, setList] = useState<PeopleList>('trusted');
  const people = usePeople(list);
  const changeList = useChangeList();

  return (
    <Screen fill title={t('trust.peopleTitle')}>
      <TextTabs
        tabs={LISTS.map((value) => ({ value, label: t(`trust.${value}.tab`) }))}
        value={list}
        onChange={setList}
      />
      <QueryList
        key={list}
        query={people}
        items={people.data}
        header={
          people.data?.length ? (
            <AppText variant="meta" style={styles.hint}>
              {t(`trust.${list}.hint`)}
            </AppText>
          ) : undefined
        }
        renderItem={(person) => (
          <Card>
            <PersonLine person={person} />
            <Button
              kind="outline"
              label={t(`trust.${list}.remove`)}
              name={t(`trust.${list}.removeFor`, { name: format.name(person) })}
              onPress={() => changeList(list, person, false)}
              writes
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon={ICONS[list]}
            title={t(`trust.${list}.none`)}
            hint={t(`trust.${list}.noneHint`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: SPACE.m },
});
