import { distanceM } from '@carpool/common';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from './map-props';

type Pile = [MapMarker, ...MapMarker[]];

function pilesOf(markers: MapMarker[], reachM: number): Pile[] {
  const piles: Pile[] = [];
  for (const marker of markers) {
    const near = piles.find(([first]) => distanceM(first, marker) <= reachM);
    if (near) near.push(marker);
    else piles.push([marker]);
  }
  return piles;
}

/** Gives one marker where several would pile up: the first, which speaks for the rest. */
export function useMerged(): (
  markers: MapMarker[],
  reachM: number,
) => MapMarker[] {
  const { t } = useTranslation();

  function merge(pile: Pile): MapMarker {
    const [first, ...others] = pile;
    if (others.length === 0) return first;
    return {
      ...first,
      label: t('common.list', { items: pile.map(({ label }) => label) }),
      character: first.character && `${first.character}+`,
      caption:
        first.caption &&
        t('live.andOthers', { name: first.caption, others: others.length }),
    };
  }

  return (markers, reachM) => pilesOf(markers, reachM).map(merge);
}
