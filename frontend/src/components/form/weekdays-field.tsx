import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/use-format';
import { useIsLargeText } from '../../styles/text-size';
import { WEEK, WORK_WEEK } from '../../utils/format';
import { Chip } from '../ui/chip';
import { Row } from '../ui/layout';
import { FieldFrame, type FieldProps } from './field-frame';

interface Props extends FieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
  /** Only these are offered, and the Sun–Thu preset is left out. */
  among?: number[];
}

export function WeekdaysField({
  value,
  onChange,
  among,
  ...frame
}: Props): ReactElement {
  const format = useFormat();
  const usual = among ? 3 : 4;
  const columns = useIsLargeText() ? 2 : usual;
  const toggle = (day: number): void =>
    onChange(
      value.includes(day)
        ? value.filter((other) => other !== day)
        : [...value, day].sort(),
    );
  return (
    <FieldFrame {...frame}>
      <Row wrap gap="xs" role="group" aria-label={frame.label}>
        {WEEK.filter((day) => among?.includes(day) ?? true).map((day) => (
          <Chip
            key={day}
            role="checkbox"
            columns={columns}
            label={format.weekday(day)}
            chosen={value.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
        {!among && (
          <Chip
            isShortcut
            columns={columns}
            label={format.weekdays(WORK_WEEK)}
            onPress={() => onChange(WORK_WEEK)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
