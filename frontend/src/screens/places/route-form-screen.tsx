import { problem, type SavedRoute } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/form/date-time-field';
import { SwitchField } from '../../components/form/switch-field';
import { FormTextField } from '../../components/form/text-field';
import { WeekdaysField } from '../../components/form/weekdays-field';
import { AlertSwitch } from '../../components/places/alert-switch';
import { EndsField } from '../../components/places/ends-field';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { useSavedRoutes } from '../../hooks/use-saved-routes';
import { describeProblem } from '../../services/i18n';
import type { ScreenProps } from '../../utils/routes';
import { type RoutePrefill, useRouteForm } from './use-route-form';
import { WithSaved } from './with-saved';

interface Props {
  route: SavedRoute | undefined;
  prefill: RoutePrefill;
}

function RouteEditor({ route, prefill }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, values, set, defaultLabel, twin, isSaving, save } =
    useRouteForm(route, prefill);
  return (
    <Screen
      title={t(route ? 'places.route.edit' : 'places.route.add')}
      footer={
        <Button
          writes
          kind="submit"
          label={t('places.route.save')}
          busy={isSaving}
          onPress={save}
        />
      }
    >
      <EndsField
        {...values.ends}
        onChange={set('ends')}
        error={form.formState.errors.ends?.message}
      />
      {twin && !isSaving && (
        <Banner
          icon="bookmark"
          text={
            route
              ? describeProblem(problem('route_exists', { label: twin.label }))
              : t('places.route.already', { label: twin.label })
          }
        />
      )}
      <FormTextField
        control={form.control}
        name="label"
        wraps
        label={t('places.route.name')}
        placeholder={defaultLabel ?? t('places.route.optional')}
      />
      <SwitchField
        label={t('places.route.hasTime')}
        value={values.hasTime}
        onChange={set('hasTime')}
      />
      {values.hasTime && (
        <DateTimeField
          mode="time"
          label={t('places.route.time')}
          value={values.usualTime}
          onChange={set('usualTime')}
        />
      )}
      <WeekdaysField
        label={t('places.route.days')}
        hint={t('places.route.daysHint')}
        value={values.weekdays}
        onChange={set('weekdays')}
      />
      <AlertSwitch value={values.alert} onChange={set('alert')} />
    </Screen>
  );
}

export function RouteFormScreen({
  route: { params = {} },
}: ScreenProps<'RouteForm'>): ReactElement {
  return (
    <WithSaved query={useSavedRoutes()} id={params.routeId}>
      {(route) => <RouteEditor route={route} prefill={params} />}
    </WithSaved>
  );
}
