import { type CSSProperties, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useFieldStyles } from './field-frame';
import type { PickerProps } from './picker-props';

/** The browser's picker, unseen over our own wording, since it would show its own locale. */
export function Picker({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  style,
  children,
}: PickerProps): ReactElement {
  const field = useFieldStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[style, isFocused && field.focused]}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={min}
        max={max}
        onChange={({ target }) => target.value && onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={cover}
      />
    </View>
  );
}

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};
