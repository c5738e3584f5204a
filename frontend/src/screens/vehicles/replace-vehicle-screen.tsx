import type { Vehicle } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Fact } from '../../components/ui/fact';
import { Row } from '../../components/ui/layout';
import { Screen } from '../../components/ui/screen';
import { CarField } from '../../components/vehicles/car-field';
import { VehicleLine } from '../../components/vehicles/vehicle-line';
import {
  useRemoveVehicle,
  useReplaceVehicle,
  useVehicles,
  useVehicleUsage,
} from '../../hooks/use-vehicles';
import { showToast } from '../../services/toasts';
import { carName } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';

export function ReplaceVehicleScreen({
  route,
}: ScreenProps<'ReplaceVehicle'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicleId, thenDelete } = route.params;
  const current = useVehicles().data?.find(({ id }) => id === vehicleId);
  const usage = useVehicleUsage(vehicleId).data;
  const [next, setNext] = useState<Vehicle>();
  const replace = useReplaceVehicle();
  const remove = useRemoveVehicle();

  function submit({ id, make, model }: Vehicle): void {
    const finish = (): void => {
      const car = carName({ make, model });
      showToast(t('vehicles.replaced', { car }));
      navigation.goBack();
    };
    replace.run(
      { id: vehicleId, vehicleId: id },
      {
        onDone: thenDelete
          ? () => remove.run(vehicleId, { onDone: finish })
          : finish,
      },
    );
  }

  return (
    <Screen
      title={t('vehicles.replaceTitle')}
      footer={
        <Button
          label={t(
            thenDelete ? 'vehicles.replaceAndDelete' : 'vehicles.replaceAction',
          )}
          onPress={() => next && submit(next)}
          disabled={!next}
          busy={replace.isPending || remove.isPending}
          writes
        />
      }
    >
      {thenDelete && <Banner text={t('vehicles.replaceFirst')} />}
      {current && (
        <Card>
          <VehicleLine vehicle={current} />
          {usage && (
            <Row wrap gap="m" style={{ rowGap: 5 }}>
              <Fact
                icon="car-outline"
                text={t('vehicles.trips', { count: usage.trips })}
              />
              {usage.schedules > 0 && (
                <Fact
                  icon="repeat"
                  text={t('vehicles.schedules', { count: usage.schedules })}
                />
              )}
              {usage.riders > 0 && (
                <Fact
                  icon="people-outline"
                  text={t('vehicles.riders', { count: usage.riders })}
                />
              )}
            </Row>
          )}
        </Card>
      )}
      <CarField
        label={t('vehicles.replaceWith')}
        hint={t('vehicles.replaceHint')}
        except={vehicleId}
        value={next?.id ?? null}
        onChange={setNext}
      />
    </Screen>
  );
}
