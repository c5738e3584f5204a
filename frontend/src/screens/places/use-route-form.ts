import {
  isSameSpot,
  LABEL_LENGTH,
  type LocalTime,
  madeNameLanguage,
  placeAt,
  placeOfKind,
  type Point,
  problem,
  RUSH_HOURS,
  type SavedRoute,
  savedRouteBetween,
  text,
  toPoint,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Ends } from '../../components/places/ends-field';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { type FieldsForm, useFieldsForm } from '../../hooks/use-fields-form';
import { useFormat } from '../../hooks/use-format';
import { usePlaces } from '../../hooks/use-places';
import { useRouteName } from '../../hooks/use-route-name';
import { useSavedRoutes, useSaveRoute } from '../../hooks/use-saved-routes';
import { HAS_SERVER } from '../../services/backend';
import { describeProblem } from '../../services/i18n';
import { showToast } from '../../services/toasts';
import { useSettings } from '../../stores/settings.store';
import { WORK_WEEK } from '../../utils/format';
import type { Routes } from '../../utils/routes';

export type RoutePrefill = NonNullable<Routes['RouteForm']>;

interface Values {
  ends: Ends;
  label: string;
  hasTime: boolean;
  usualTime: LocalTime;
  weekdays: number[];
  alert: boolean;
}

const PARSERS = { label: text(LABEL_LENGTH, { mayBeEmpty: true }) };

interface RouteForm {
  form: FieldsForm<Values, typeof PARSERS>;
  values: Values;
  set: <Name extends keyof Values>(name: Name) => (value: Values[Name]) => void;
  /** The name that it gets if none is typed. */
  defaultLabel?: string;
  /** Another saved route between the same places. */
  twin?: SavedRoute;
  /** Stays true once saved, while the screen slides away. */
  isSaving: boolean;
  save: () => void;
}

function useStartValues(
  route: SavedRoute | undefined,
  prefill: RoutePrefill,
): Values {
  const { data: places = [] } = usePlaces();
  const { data: routes = [] } = useSavedRoutes();
  const isDriver = useSettings((settings) => settings.role === 'driver');
  const commute = {
    from: placeOfKind(places, 'home'),
    to: placeOfKind(places, 'work'),
  };
  // The commute is nearly everyone's first route.
  const usual = route ?? (routes.length ? {} : commute);
  const { from = null, to = null } = { ...usual, ...prefill };
  // A name made from the old ends, or for the other direction, would mislead.
  const keepsName =
    route &&
    !prefill.from &&
    !madeNameLanguage(route.label, [route.from.label, route.to.label]);
  return {
    ends: { from: from && toPoint(from), to: to && toPoint(to) },
    label: keepsName ? route.label : '',
    hasTime: route ? route.usualTime !== undefined : prefill.time !== null,
    usualTime: prefill.time ?? route?.usualTime ?? RUSH_HOURS.morning,
    weekdays: prefill.weekdays ?? route?.weekdays ?? WORK_WEEK,
    alert: HAS_SERVER && (prefill.alert ?? route?.alert ?? !isDriver),
  };
}

export function useRouteForm(
  route: SavedRoute | undefined,
  prefill: RoutePrefill,
): RouteForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const saving = useSaveRoute();
  const nameOf = useRouteName();
  const others = (useSavedRoutes().data ?? []).filter(
    ({ id }) => id !== route?.id,
  );
  const form = useFieldsForm<Values, typeof PARSERS>(
    useStartValues(route, prefill),
    PARSERS,
    {
      from: 'ends',
      to: 'ends',
      fromPlaceId: 'ends',
      toPlaceId: 'ends',
    },
  );
  const values = useWatch({ control: form.control }) as Values;
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const [isLeaving, setLeaving] = useState(false);
  const { from, to } = values.ends;
  const twin = from && to ? savedRouteBetween(others, from, to) : undefined;
  // Saving a pair twice would keep the first route and drop what was entered here.
  const target = route ?? twin;
  const defaultLabel =
    (!route && twin?.label) || (from && to ? nameOf(from, to) : undefined);

  // A new place is named after its address, which may have come from a driver who uses the other language.
  const asShown = (point: Point): Point => ({
    ...point,
    address: format.address(point.address),
  });

  function send({ label, hasTime, usualTime, weekdays, alert }: Values): void {
    if (!from || !to || !defaultLabel) {
      return form.setError('ends', { message: t('places.route.needsEnds') });
    }
    if (isSameSpot(from, to)) {
      return form.setError('ends', {
        message: describeProblem(problem('same_start_and_end')),
      });
    }
    const own = target ? [target.from, target.to] : [];
    const input = {
      label: label || defaultLabel,
      from: asShown(from),
      to: asShown(to),
      fromPlaceId: placeAt(own, from)?.id,
      toPlaceId: placeAt(own, to)?.id,
      usualTime: hasTime ? usualTime : null,
      weekdays,
      alert,
    };
    saving.run(target ? { ...input, id: target.id } : input, {
      onRefused: form.showRefusal,
      onDone: (saved) => {
        setLeaving(true);
        allowLeaving();
        navigation.goBack();
        showToast(t('places.saved', { label: saved.label }));
      },
    });
  }

  return {
    form,
    values,
    defaultLabel,
    twin,
    isSaving: saving.isPending || isLeaving,
    set: (name) => (value) =>
      form.setValue(name, value as never, {
        shouldDirty: true,
        shouldValidate: true,
      }),
    save: () => void form.handleSubmit(send)(),
  };
}
