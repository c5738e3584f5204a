import type { Theme } from '@carpool/common';

export function applyTheme(theme: Theme): void {
  document.documentElement.style.colorScheme =
    theme === 'system' ? 'light dark' : theme;
}
