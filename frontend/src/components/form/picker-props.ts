import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  style: StyleProp<ViewStyle>;
  /** The value as the user reads it. */
  children: ReactNode;
}
