import {
  type Place,
  PLACE_KINDS,
  placeAt,
  placeOfKind,
  problem,
  routesThrough,
} from '@carpool/common';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/choice-field';
import { FormTextField } from '../../components/form/text-field';
import { KIND_ICONS } from '../../components/places/place-row';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { useIsOffline } from '../../hooks/use-is-offline';
import { usePlaces } from '../../hooks/use-places';
import { useSavedRoutes } from '../../hooks/use-saved-routes';
import { describeProblem } from '../../services/i18n';
import type { PlaceForm } from './use-place-form';

interface Props {
  place: Place | undefined;
  editing: PlaceForm;
}

/** The fields under the map, and what the user should know before saving. */
export function PlaceDetails({ place, editing }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, kind, point } = editing;
  // Once saved, the place is among them, and must not be taken for its own twin.
  const others = (usePlaces().data ?? []).filter(
    ({ id }) => id !== place?.id && !editing.isSaving,
  );
  const { data: routes = [] } = useSavedRoutes();
  const input = {
    control: form.control,
    readOnly: useIsOffline(),
    wraps: true,
  };

  const isMoved = point !== place;
  const twin = isMoved && point ? placeAt(others, point) : undefined;
  const holder = placeOfKind(others, kind);
  const following = place && isMoved ? routesThrough(routes, place.id) : [];

  return (
    <>
      {twin && (
        <Banner
          icon="bookmark"
          text={t('places.place.already', { label: twin.label })}
        >
          <Button
            kind="link"
            label={t('places.open', { label: twin.label })}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('PlaceForm', { placeId: twin.id }),
              )
            }
          />
        </Banner>
      )}
      {following.length > 0 && (
        <Banner
          text={[
            t('places.place.routesFollow'),
            ...following.map(({ label }) => label),
          ].join('\n')}
        />
      )}
      <ChoiceField
        label={t('places.place.kind')}
        value={kind}
        onChange={(value) =>
          form.setValue('kind', value, { shouldDirty: true })
        }
        error={
          holder && kind !== 'custom'
            ? describeProblem(problem(`${kind}_exists`))
            : undefined
        }
        options={PLACE_KINDS.map((value) => ({
          value,
          label: t(`places.kind.${value}`),
          icon: KIND_ICONS[value],
          disabled: input.readOnly,
        }))}
      />
      {holder && (
        <Button
          writes
          kind="outline"
          label={t('places.place.moveHere', { label: holder.label })}
          onPress={() => editing.saveOver(holder)}
        />
      )}
      <FormTextField
        {...input}
        name="label"
        label={t('places.place.name')}
        placeholder={editing.defaultLabel}
      />
      <FormTextField
        {...input}
        name="address"
        label={t('places.place.address')}
        hint={t('places.place.addressHint')}
      />
      <FormTextField
        {...input}
        name="note"
        label={t('places.place.note')}
        placeholder={t('places.place.noteExample')}
        hint={t('places.place.noteHint')}
      />
    </>
  );
}
