import {
  type ComponentRef,
  type ReactElement,
  type Ref,
  useState,
} from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';
import {
  Platform,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
} from 'react-native';
import { useIsRtl } from '../../stores/settings.store';
import { themedStyles, usePalette } from '../../styles/theme';
import { SPACE, TOUCH_TARGET } from '../../styles/tokens';
import { Icon, type IconName } from '../ui/icon';
import { FieldFrame, type FieldProps, useFieldStyles } from './field-frame';
import { SheetInput } from './sheet-input';

interface Props extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** A phone number or a code, which reads left to right in Arabic too. */
  ltr?: boolean;
  /** Lets the sheet move clear of the keyboard. */
  inSheet?: boolean;
  /** One line of text that folds instead of scrolling sideways. Return still ends it. */
  wraps?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

// A phone's multiline input grows with its text unasked.
const GROWING = Platform.select({
  web: { fieldSizing: 'content' },
}) as TextStyle;

export function TextField({
  label,
  hint,
  error,
  icon,
  ltr,
  inSheet,
  wraps,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const styles = useStyles();
  const field = useFieldStyles();
  const isRtl = useIsRtl() && !ltr;
  const [isFocused, setFocused] = useState(false);
  const Input = (inSheet ? SheetInput : TextInput) as typeof TextInput;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          field.box,
          isFocused && field.focused,
          Boolean(error) && field.invalid,
        ]}
      >
        {icon && <Icon name={icon} colour="textSecondary" />}
        <Input
          {...input}
          {...(wraps && {
            multiline: true,
            // react-native-web has no `submitBehavior`.
            blurOnSubmit: true,
            returnKeyType: 'done',
            onChangeText: (text) =>
              input.onChangeText?.(text.replace(/[\r\n]+/g, ' ')),
          })}
          aria-label={label}
          placeholderTextColor={usePalette().placeholder}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          // Unlike Text, an input's alignment is not mirrored for it.
          style={[
            styles.input,
            wraps && [styles.wrapping, GROWING],
            input.multiline && [styles.multiline, GROWING],
            { textAlign: isRtl ? 'right' : 'left' },
            ltr && styles.ltr,
            // An empty input has no letters to take its direction from.
            isRtl && !input.value && styles.rtl,
          ]}
        />
      </View>
    </FieldFrame>
  );
}

interface FormProps<Values extends FieldValues, Output> extends Omit<
  Props,
  'value' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A `TextField` bound to a form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        props.onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: 16,
    color: colours.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // iOS lays a multiline input's text from the top, so padding centres one line.
  wrapping: { paddingVertical: 13 },
  multiline: {
    minHeight: 80,
    paddingVertical: SPACE.s,
    textAlignVertical: 'top',
  },
  rtl: { writingDirection: 'rtl' },
  ltr: { writingDirection: 'ltr' },
}));
