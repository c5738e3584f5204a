import {
  labelFromAddress,
  placeAt,
  type Point,
  routeName,
} from '@carpool/common';
import { useLanguage } from '../stores/settings.store';
import { useFormat } from './use-format';
import { usePlaces } from './use-places';

/** Names a route after the saved places at its ends, or else their addresses. */
export function useRouteName(): (from: Point, to: Point) => string {
  const language = useLanguage();
  const format = useFormat();
  const { data: places = [] } = usePlaces();
  const nameOf = (point: Point): string =>
    placeAt(places, point)?.label ??
    labelFromAddress(format.address(point.address));
  return (from, to) => routeName([nameOf(from), nameOf(to)], language);
}
