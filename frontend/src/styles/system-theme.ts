import type { Theme } from '@carpool/common';
import { Appearance } from 'react-native';

export function applyTheme(theme: Theme): void {
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
}
