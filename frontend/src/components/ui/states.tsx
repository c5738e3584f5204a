// Loading, empty and failed: what shows where there is no data to show.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError } from '../../hooks/use-write';
import { usePalette } from '../../styles/theme';
import { SPACE } from '../../styles/tokens';
import { AppText } from './app-text';
import { Button } from './button';
import { Fact } from './fact';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';

interface EmptyProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** The next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  hint,
  children,
}: EmptyProps): ReactElement {
  return (
    <Column style={styles.state}>
      <Icon name={icon} size={48} colour="textMuted" />
      <AppText variant="title" centred>
        {title}
      </AppText>
      {hint ? (
        <AppText centred colour="textMuted">
          {hint}
        </AppText>
      ) : null}
      {children ? <Column style={styles.next}>{children}</Column> : null}
    </Column>
  );
}

export interface QueryStatus {
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** Over rows that could not be refreshed, which would otherwise pass for fresh ones. */
export function OutdatedNote({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.outdated}>
      <Fact
        icon="alert-circle-outline"
        colour="pin"
        text={t('common.outdated')}
      />
      <Button kind="link" label={t('common.retry')} onPress={query.refetch} />
    </Row>
  );
}

/** For a query that has no data yet: it is loading, has failed, or is offline. */
export function PendingState({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation();
  const colours = usePalette();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.needsConnection')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={describeError(query.error)}
      >
        <Button
          kind="outline"
          label={t('common.retry')}
          onPress={query.refetch}
        />
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colours.primary}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    paddingVertical: SPACE.xl,
    paddingHorizontal: SPACE.l,
  },
  outdated: {
    justifyContent: 'space-between',
    rowGap: 0,
    marginBottom: SPACE.s,
  },
  next: { maxWidth: '100%', marginTop: SPACE.s },
});
