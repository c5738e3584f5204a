import { StyleSheet, useColorScheme } from 'react-native';
import { useSettings } from '../stores/settings.store';
import { type Palette, PALETTES } from './tokens';

export type Scheme = keyof typeof PALETTES;

export function useScheme(): Scheme {
  const chosen = useSettings((settings) => settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return chosen === 'system' ? system : chosen;
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** A style sheet for each scheme, and the hook that picks between them. */
export function themedStyles<
  Styles extends Parameters<typeof StyleSheet.create>[0],
>(build: (colours: Palette) => Styles): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()] as Styles;
  };
}
