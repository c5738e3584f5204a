import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useIsLargeText } from '../../styles/text-size';
import { SPACE } from '../../styles/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room left in its parent. */
  grow?: boolean;
}

export function Column({
  gap = 's',
  grow,
  style,
  ...view
}: Props): ReactElement {
  const space = gap === 'none' ? 0 : SPACE[gap];
  return (
    <View
      {...view}
      style={[{ rowGap: space, columnGap: space }, grow && { flex: 1 }, style]}
    />
  );
}

export function Row({
  wrap,
  style,
  ...column
}: Props & { wrap?: boolean }): ReactElement {
  return (
    <Column
      {...column}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          flexWrap: wrap ? 'wrap' : 'nowrap',
        },
        style,
      ]}
    />
  );
}

/** The words in a wrapping row. They take the room left, or a whole line when text is large. */
export function MainColumn({
  style,
  ...column
}: Omit<Props, 'grow'>): ReactElement {
  const isLarge = useIsLargeText();
  return (
    <Column
      {...column}
      grow={!isLarge}
      style={[isLarge && { width: '100%' }, style]}
    />
  );
}
