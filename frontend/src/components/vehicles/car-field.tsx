import type { Vehicle } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicles } from '../../hooks/use-vehicles';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { FieldFrame, type FieldProps } from '../form/field-frame';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Column } from '../ui/layout';
import { PendingState } from '../ui/states';
import { Tappable } from '../ui/tappable';
import { VehicleLine } from './vehicle-line';

interface Props extends FieldProps {
  value: string | null;
  onChange: (vehicle: Vehicle) => void;
  /** A car that is not on offer. */
  except?: string;
}

/** One of the driver's cars. A car added from here is chosen, and the form waits underneath. */
export function CarField({
  value,
  onChange,
  except,
  ...frame
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicles = useVehicles();
  const cars = vehicles.data?.filter(({ id }) => id !== except);

  const knownBeforeAdding = useRef<Vehicle[]>(undefined);
  useEffect(() => {
    const known = knownBeforeAdding.current;
    const added =
      known && cars?.find((car) => !known.some(({ id }) => id === car.id));
    if (!added) return;
    knownBeforeAdding.current = undefined;
    onChange(added);
  }, [cars, onChange]);

  function add(): void {
    knownBeforeAdding.current = cars;
    navigation.navigate('VehicleForm');
  }

  if (!cars) return <PendingState query={vehicles} />;
  return (
    <FieldFrame {...frame}>
      {cars.length > 0 && (
        <Column gap="xs" role="radiogroup" aria-label={frame.label}>
          {cars.map((car) => {
            const isChosen = car.id === value;
            return (
              <Tappable
                key={car.id}
                role="radio"
                aria-checked={isChosen}
                onPress={() => onChange(car)}
                style={[styles.option, isChosen && styles.chosen]}
              >
                <Icon
                  name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                  colour={isChosen ? 'primary' : 'textMuted'}
                />
                <Column grow>
                  <VehicleLine vehicle={car} />
                </Column>
              </Tappable>
            );
          })}
        </Column>
      )}
      <Button
        kind={cars.length ? 'link' : 'add'}
        icon="add"
        label={t('vehicles.add')}
        onPress={add}
        writes
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles((colours) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    padding: SPACE.s,
    borderWidth: 2,
    borderColor: colours.divider,
    borderRadius: RADIUS.box,
    backgroundColor: colours.surface,
  },
  chosen: { borderColor: colours.primary },
}));
