import type { IncomingRequest } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Selection } from '../../hooks/use-selection';
import { Icon } from '../ui/icon';
import { Tappable } from '../ui/tappable';

interface Props {
  /** What it selects, for screen readers. */
  name: string;
  requests: IncomingRequest[];
  selection: Selection<IncomingRequest>;
}

export function SelectBox({ name, requests, selection }: Props): ReactElement {
  const { t } = useTranslation();
  const isChosen = selection.hasAll(requests);
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={t('requests.select', { name })}
      onPress={() => selection.toggle(requests)}
      style={styles.box}
    >
      <Icon
        name={isChosen ? 'checkbox' : 'square-outline'}
        size={24}
        colour={isChosen ? 'primary' : 'controlBorder'}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'flex-end', justifyContent: 'center' },
});
