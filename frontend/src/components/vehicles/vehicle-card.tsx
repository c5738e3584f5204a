import type { Vehicle } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveVehicle } from '../../hooks/use-vehicles';
import { HAS_SERVER } from '../../services/backend';
import { showToast } from '../../services/toasts';
import { askToConfirm } from '../../stores/confirmation.store';
import { carName } from '../../utils/format';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Row } from '../ui/layout';
import { VehicleLine } from './vehicle-line';

export function VehicleCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = useRemoveVehicle();
  const car = carName(vehicle);
  const replace = (thenDelete: boolean): void =>
    navigation.navigate('ReplaceVehicle', {
      vehicleId: vehicle.id,
      thenDelete,
    });

  async function confirmDelete(): Promise<void> {
    const agreed = await askToConfirm({
      title: t('vehicles.deleteTitle', { car }),
      message: t('vehicles.deleteMessage'),
      action: t('common.delete'),
      isDestructive: true,
    });
    if (!agreed) return;
    remove.run(vehicle.id, {
      onDone: () => showToast(t('vehicles.deleted')),
      onRefused: ({ code }) => {
        const needsReplacing = HAS_SERVER && code === 'vehicle_in_use';
        if (needsReplacing) replace(true);
        return needsReplacing;
      },
    });
  }

  return (
    <Card testID="vehicle-card">
      <VehicleLine vehicle={vehicle} />
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Button
          kind="link"
          icon="create-outline"
          label={t('common.edit')}
          name={t('vehicles.editNamed', { car })}
          onPress={() => navigation.navigate('VehicleForm', { vehicle })}
          writes
        />
        {HAS_SERVER && (
          <Button
            kind="link"
            icon="swap-horizontal"
            label={t('vehicles.replace')}
            name={t('vehicles.replaceNamed', { car })}
            onPress={() => replace(false)}
            writes
          />
        )}
        <Button
          kind="dangerLink"
          icon="trash-outline"
          label={t('common.delete')}
          name={t('vehicles.deleteNamed', { car })}
          onPress={confirmDelete}
          busy={remove.isPending}
          writes
        />
      </Row>
    </Card>
  );
}
