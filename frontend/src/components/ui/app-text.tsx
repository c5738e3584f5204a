import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useLanguage } from '../../stores/settings.store';
import { startAlignment } from '../../styles/direction';
import { usePalette } from '../../styles/theme';
import type { ColourName } from '../../styles/tokens';

type Variant = keyof typeof styles;

interface Props extends TextProps {
  variant?: Variant;
  colour?: ColourName;
  bold?: boolean;
  centred?: boolean;
  /** Takes the room left in a row, and wraps in it. */
  grow?: boolean;
}

const COLOURS: Record<Variant, ColourName> = {
  display: 'heading',
  heading: 'heading',
  title: 'heading',
  body: 'text',
  meta: 'textSecondary',
  caption: 'textSecondary',
};

/** Left to the font, an Arabic line is anything from cramped to double-spaced. */
const LEADING = { en: 1.25, ar: 1.45 };

export function AppText({
  variant = 'body',
  colour,
  bold,
  centred,
  grow,
  style,
  ...text
}: Props): ReactElement {
  const colours = usePalette();
  const language = useLanguage();
  const alignment = startAlignment(language);
  const fontSize =
    StyleSheet.flatten(style)?.fontSize ?? styles[variant].fontSize;
  return (
    <Text
      {...text}
      style={[
        styles[variant],
        {
          color: colours[colour ?? COLOURS[variant]],
          textAlign: centred ? 'center' : alignment,
          lineHeight: Math.round(fontSize * LEADING[language]),
        },
        bold && modifiers.bold,
        grow ? modifiers.grow : modifiers.shrink,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontSize: 28, fontWeight: 'bold' },
  heading: { fontSize: 20, fontWeight: 'bold' },
  title: { fontSize: 18, fontWeight: 'bold' },
  body: { fontSize: 16 },
  meta: { fontSize: 14 },
  caption: { fontSize: 12 },
});

const modifiers = StyleSheet.create({
  bold: { fontWeight: 'bold' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});
