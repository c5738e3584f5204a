import {
  isNudge,
  LABEL_LENGTH,
  labelFromAddress,
  type Place,
  placeFields,
  type PlaceInput,
  type PlaceKind,
  type Point,
  routesThrough,
  text,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { type FieldsForm, useFieldsForm } from '../../hooks/use-fields-form';
import { useDeletePlace, useSavePlace } from '../../hooks/use-places';
import { useSavedRoutes } from '../../hooks/use-saved-routes';
import type { Saving } from '../../services/places-service';
import { showToast } from '../../services/toasts';
import { askToConfirm } from '../../stores/confirmation.store';

const PARSERS = {
  label: text(LABEL_LENGTH, { mayBeEmpty: true }),
  address: placeFields.address,
  note: placeFields.note,
};

type Values = Record<keyof typeof PARSERS, string> & { kind: PlaceKind };

export interface PlaceForm {
  form: FieldsForm<Values, typeof PARSERS>;
  kind: PlaceKind;
  point: Point | null;
  /** The name that it gets if none is typed. */
  defaultLabel: string;
  /** Stays true once saved, while the screen slides away. */
  isSaving: boolean;
  moveTo: (point: Point) => void;
  save: () => void;
  /** Moves the Home or Work that exists to this point, in place of saving another. */
  saveOver: (other: Place) => void;
  remove: (place: Place) => Promise<void>;
}

export function usePlaceForm(
  place: Place | undefined,
  startKind: PlaceKind,
): PlaceForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saving = useSavePlace();
  const deleting = useDeletePlace();
  const routes = useSavedRoutes();
  const {
    label = '',
    address = '',
    note = '',
    kind: firstKind = startKind,
  } = place ?? {};
  const form = useFieldsForm<Values, typeof PARSERS>(
    { label, address, note, kind: firstKind },
    PARSERS,
    { lat: 'address', lng: 'address' },
  );
  const [kind, typedAddress] = useWatch({
    control: form.control,
    name: ['kind', 'address'],
  });
  const [moved, setMoved] = useState<Point>();
  const [isLeaving, setLeaving] = useState(false);
  const point = moved ?? place ?? null;
  const allowLeaving = useDiscardGuard(
    form.formState.isDirty || moved !== undefined,
  );
  const defaultLabel =
    kind === 'custom'
      ? labelFromAddress(typedAddress)
      : t(`places.kind.${kind}`);

  function leave(message: string): void {
    setLeaving(true);
    allowLeaving();
    navigation.goBack();
    showToast(message);
  }

  function submit(shape: (input: PlaceInput) => Saving<PlaceInput>): void {
    if (!point) return;
    void form.handleSubmit((values) =>
      saving.run(
        shape({
          ...values,
          label: values.label || defaultLabel,
          lat: point.lat,
          lng: point.lng,
        }),
        {
          onDone: (saved) => leave(t('places.saved', { label: saved.label })),
          onRefused: form.showRefusal,
        },
      ),
    )();
  }

  async function remove({ id, label: name }: Place): Promise<void> {
    // Read afresh, so that the question names every route that would go.
    const affected = routesThrough((await routes.refetch()).data ?? [], id);
    const withRoutes = affected.length > 0;
    const isAgreed = await askToConfirm({
      title: t('places.deleteTitle', { label: name }),
      message: withRoutes
        ? [
            t('places.place.deleteRoutes'),
            ...affected.map((route) => route.label),
          ].join('\n')
        : undefined,
      action: t(withRoutes ? 'places.place.deleteWithRoutes' : 'common.delete'),
      isDestructive: true,
    });
    if (!isAgreed) return;
    deleting.run(
      { id, withRoutes },
      { onDone: () => leave(t('places.deleted', { label: name })) },
    );
  }

  return {
    form,
    kind,
    point,
    defaultLabel,
    remove,
    isSaving: saving.isPending || isLeaving,
    moveTo: (next) => {
      const isOwnWording =
        typedAddress !== '' && typedAddress !== moved?.address;
      if (!(isOwnWording && point && isNudge(point, next))) {
        form.setValue('address', next.address, { shouldValidate: true });
      }
      setMoved(next);
    },
    save: () => submit((input) => (place ? { ...input, id: place.id } : input)),
    saveOver: (other) =>
      submit((input) => ({
        ...input,
        id: other.id,
        label:
          place || input.label === defaultLabel ? other.label : input.label,
      })),
  };
}
