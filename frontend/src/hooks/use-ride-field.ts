import { type Control, useController } from 'react-hook-form';
import type { Ride, RideValues } from '../utils/ride-values';

interface Bound<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** One value of a ride form, as the props that every field takes. */
export function useRideField<Name extends keyof RideValues>(
  { control }: { control: Control<RideValues, unknown, Ride> },
  name: Name,
): Bound<RideValues[Name]> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value as RideValues[Name],
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}
