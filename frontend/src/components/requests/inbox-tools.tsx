import type { IncomingRequest } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Selection } from '../../hooks/use-selection';
import { SPACE } from '../../styles/tokens';
import { type Grouping, GROUPINGS } from '../../utils/request-rows';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Row } from '../ui/layout';

export function GroupingChips({
  value,
  onChange,
}: {
  value: Grouping;
  onChange: (grouping: Grouping) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={t('requests.groupBy')}
      style={styles.chips}
    >
      {GROUPINGS.map((grouping) => (
        <Chip
          key={grouping}
          role="radio"
          label={t(`requests.grouping.${grouping}`)}
          chosen={grouping === value}
          onPress={() => onChange(grouping)}
        />
      ))}
    </Row>
  );
}

export function SelectAllButton({
  requests,
  selection,
}: {
  requests: IncomingRequest[];
  selection: Selection<IncomingRequest>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.selectAll}>
      <Button
        kind="link"
        label={t(
          selection.hasAll(requests)
            ? 'requests.selectNone'
            : 'requests.selectAll',
        )}
        onPress={() => selection.toggle(requests)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { marginBottom: SPACE.s },
  selectAll: { marginEnd: SPACE.s },
});
