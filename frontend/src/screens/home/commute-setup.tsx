import { missingKinds, placeOfKind } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/app-text';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Fact } from '../../components/ui/fact';
import { Column } from '../../components/ui/layout';
import { NumberedRow } from '../../components/ui/numbered-row';
import { useFormat } from '../../hooks/use-format';
import { usePlaces } from '../../hooks/use-places';

/** Stands in for the route tiles until there is one, and leads there in three steps. */
export function CommuteSetup({
  isDriver,
}: {
  isDriver: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { data: places } = usePlaces();
  if (!places) return null;
  const steps = (['home', 'work'] as const).map((kind) => ({
    kind,
    place: placeOfKind(places, kind),
  }));
  const [kind] = missingKinds(places);

  return (
    <Card>
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {t('home.setup.title')}
        </AppText>
        <AppText variant="meta">
          {t(isDriver ? 'home.setup.forDriver' : 'home.setup.forPassenger')}
        </AppText>
      </Column>
      <View>
        {steps.map((step, index) => (
          <NumberedRow key={step.kind} number={index + 1} isLast={false}>
            {step.place ? (
              <Fact
                icon="checkmark-circle"
                colour="success"
                text={format.address(step.place.address)}
              />
            ) : (
              <AppText>{t(`home.setup.${step.kind}`)}</AppText>
            )}
          </NumberedRow>
        ))}
        <NumberedRow number={steps.length + 1} isLast>
          <AppText>{t('home.setup.time')}</AppText>
        </NumberedRow>
      </View>
      <Button
        writes
        kind="add"
        icon="add"
        label={t(kind ? `places.add.${kind}` : 'places.route.add')}
        onPress={() =>
          kind
            ? navigation.navigate('PlaceForm', { kind })
            : navigation.navigate('RouteForm')
        }
      />
    </Card>
  );
}
