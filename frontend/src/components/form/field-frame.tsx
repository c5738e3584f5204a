import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Fact } from '../ui/fact';
import { Column } from '../ui/layout';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="meta" bold colour="heading">
        {label}
      </AppText>
      {children}
      {error ? (
        <View role="alert">
          <Fact icon="alert-circle" text={error} colour="danger" />
        </View>
      ) : hint ? (
        <AppText variant="meta">{hint}</AppText>
      ) : null}
    </Column>
  );
}

/** The filled box that every input shares. */
export const useFieldStyles = themedStyles((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.box,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colours.field,
  },
  focused: { borderColor: colours.primary },
  invalid: { borderColor: colours.danger },
}));
