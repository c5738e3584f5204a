import { type Gender, GENDERS } from '@carpool/common';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../form/choice-field';
import { FormTextField } from '../form/text-field';

export interface IdentityValues {
  displayName: string;
  gender: Gender | null;
}

/** Name and gender, for the first profile and for later edits. */
export function IdentityFields<Output>({
  control,
}: {
  control: Control<IdentityValues, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'gender' });
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('signIn.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        wraps
      />
      <ChoiceField
        label={t('signIn.gender')}
        hint={t('signIn.genderHint')}
        options={GENDERS.map((value) => ({
          value,
          icon: value,
          label: t(`common.gender.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </>
  );
}
