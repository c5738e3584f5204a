import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { EmptyState, PendingState } from '../../components/ui/states';
import { VehicleCard } from '../../components/vehicles/vehicle-card';
import { useVehicles } from '../../hooks/use-vehicles';

export function VehiclesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicles = useVehicles();
  return (
    <Screen
      title={t('vehicles.title')}
      footer={
        <Button
          kind="add"
          icon="add"
          label={t('vehicles.add')}
          onPress={() => navigation.navigate('VehicleForm')}
          writes
        />
      }
    >
      {!vehicles.data && <PendingState query={vehicles} />}
      {vehicles.data?.length === 0 && (
        <EmptyState
          icon="car-sport-outline"
          title={t('vehicles.none')}
          hint={t('vehicles.noneHint')}
        />
      )}
      {vehicles.data?.map((vehicle) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} />
      ))}
    </Screen>
  );
}
