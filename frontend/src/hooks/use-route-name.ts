import {
  fitLabel,
  LABEL_LENGTH,
  labelFromAddress,
  placeAt,
  type Point,
} from '@carpool/common';
import { useTranslation } from 'react-i18next';
import { usePlaces } from './use-places';

const JOINER_LENGTH = 3;

/** "Home → Work": the name of a route whose owner gives it none. */
export function useRouteName(): (from: Point, to: Point) => string {
  const { t } = useTranslation();
  const { data: places = [] } = usePlaces();
  const nameOf = (point: Point): string =>
    placeAt(places, point)?.label ?? labelFromAddress(point.address);
  return (start, end) => {
    const room = LABEL_LENGTH - JOINER_LENGTH;
    const to = nameOf(end);
    const from = fitLabel(nameOf(start), Math.max(room - to.length, room >> 1));
    return fitLabel(t('places.route.defaultName', { from, to }));
  };
}
