import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FieldFrame,
  type FieldProps,
  useFieldStyles,
} from '../form/field-frame';
import { PointButton, type PointProps } from './point-button';

/** A form's field for a point. */
export function PlaceField({
  hint,
  error,
  ...point
}: FieldProps & PointProps): ReactElement {
  const field = useFieldStyles();
  const { t } = useTranslation();
  return (
    <FieldFrame label={point.label} hint={hint} error={error}>
      <PointButton
        {...point}
        placeholder={t('places.choose')}
        icon="location-outline"
        colour="textSecondary"
        style={[field.box, Boolean(error) && field.invalid]}
      />
    </FieldFrame>
  );
}
