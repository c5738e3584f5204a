import {
  formatPlate,
  plateField,
  VEHICLE_SEATS,
  vehicleFields,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/choice-field';
import { FormTextField } from '../../components/form/text-field';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { PlateField } from '../../components/vehicles/plate-field';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useFieldsForm } from '../../hooks/use-fields-form';
import { useFormat } from '../../hooks/use-format';
import { useSaveVehicle } from '../../hooks/use-vehicles';
import { showToast } from '../../services/toasts';
import { useLanguage } from '../../stores/settings.store';
import type { ScreenProps } from '../../utils/routes';

const SEAT_COUNTS = Array.from(
  { length: VEHICLE_SEATS.max - VEHICLE_SEATS.min + 1 },
  (_, index) => VEHICLE_SEATS.min + index,
);
const USUAL_SEATS = 5;
const WORDS = ['make', 'model', 'colour'] as const;

export function VehicleFormScreen({
  route,
}: ScreenProps<'VehicleForm'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const language = useLanguage();
  const vehicle = route.params?.vehicle;
  const form = useFieldsForm(
    {
      make: vehicle?.make ?? '',
      model: vehicle?.model ?? '',
      colour: vehicle?.colour ?? '',
      seats: vehicle?.seats ?? USUAL_SEATS,
      plate: vehicle ? formatPlate(vehicle, language) : '',
    },
    { ...vehicleFields, plate: plateField },
    { plateLetters: 'plate', plateDigits: 'plate' },
  );
  const { control } = form;
  const seats = useController({ control, name: 'seats' });
  const plate = useController({ control, name: 'plate' });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const save = useSaveVehicle();

  const submit = form.handleSubmit(({ plate: parts, ...car }) =>
    save.run(
      { ...car, ...parts, id: vehicle?.id },
      {
        onRefused: form.showRefusal,
        onDone: () => {
          markSaved();
          showToast(t('vehicles.saved'));
          navigation.goBack();
        },
      },
    ),
  );

  return (
    <Screen
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')}
      footer={
        <Button
          kind="submit"
          label={t('vehicles.save')}
          onPress={submit}
          busy={save.isPending}
          writes
        />
      }
    >
      {WORDS.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`vehicles.${name}`)}
          placeholder={t(`vehicles.${name}Example`)}
          autoCapitalize="words"
        />
      ))}
      <ChoiceField
        label={t('vehicles.seats')}
        hint={t('vehicles.seatsHint')}
        options={SEAT_COUNTS.map((value) => ({
          value,
          label: format.number(value),
        }))}
        value={seats.field.value}
        onChange={seats.field.onChange}
        error={seats.fieldState.error?.message}
      />
      <PlateField
        value={plate.field.value}
        onChange={plate.field.onChange}
        error={plate.fieldState.error?.message}
      />
    </Screen>
  );
}
