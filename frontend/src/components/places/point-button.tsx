import type { LatLng, Point } from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useSavedPlaceAt } from '../../hooks/use-places';
import { type ColourName, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';
import { Column } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { PlacePicker } from './place-picker';

export interface PointProps {
  label: string;
  value: Point | null;
  onChange: (point: Point) => void;
  near?: LatLng | null;
}

interface Props extends PointProps {
  placeholder: string;
  /** The picker's, if the label is too bare for one. */
  title?: string;
  icon: IconName;
  colour: ColourName;
  style: StyleProp<ViewStyle>;
}

/** Shows a point, by its saved name if it has one, and opens the picker. */
export function PointButton({
  label,
  value,
  onChange,
  near,
  placeholder,
  title = label,
  icon,
  colour,
  style,
}: Props): ReactElement {
  const [isPicking, setPicking] = useState(false);
  const format = useFormat();
  const written = value ? format.address(value.address) : undefined;
  const name = useSavedPlaceAt(value)?.label ?? written;
  const address = name === written ? undefined : written;
  const shown = [name ?? placeholder, address].join(' ').trim();
  return (
    <>
      <Tappable
        aria-label={`${label}: ${shown}`}
        onPress={() => setPicking(true)}
        style={style}
      >
        <Icon name={icon} colour={colour} />
        <Column grow gap="none" style={styles.words}>
          <AppText colour={name ? 'text' : 'placeholder'}>
            {name ?? placeholder}
          </AppText>
          {address !== undefined && (
            <AppText variant="caption">{address}</AppText>
          )}
        </Column>
      </Tappable>
      {isPicking && (
        <PlacePicker
          title={title}
          value={value}
          near={near}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ words: { paddingVertical: SPACE.xs } });
