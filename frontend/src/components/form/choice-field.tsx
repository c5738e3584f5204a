import type { ReactElement } from 'react';
import { Chip } from '../ui/chip';
import type { IconName } from '../ui/icon';
import { Row } from '../ui/layout';
import { FieldFrame, type FieldProps } from './field-frame';

interface Props<Value> extends FieldProps {
  options: {
    value: Value;
    label: string;
    icon?: IconName;
    disabled?: boolean;
  }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One of a few, as chips. */
export function ChoiceField<Value extends string | number>({
  options,
  value,
  onChange,
  ...frame
}: Props<Value>): ReactElement {
  return (
    <FieldFrame {...frame}>
      <Row
        wrap
        gap={options.length > 5 ? 'xs' : 's'}
        role="radiogroup"
        aria-label={frame.label}
      >
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={option}
            {...chip}
            role="radio"
            chosen={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
