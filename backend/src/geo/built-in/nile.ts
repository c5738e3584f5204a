// Natural Earth's Nile is up to 3 km off in Cairo, where it would run through Maadi.
import type { Position } from 'geojson';

/** An approximate course, northward. It starts and ends on Natural Earth's line. */
// prettier-ignore
const THROUGH_CAIRO: Position[] = [
  [31.287, 29.778], [31.292, 29.82], [31.29, 29.855], [31.283, 29.89],
  [31.276, 29.918], [31.266, 29.938], [31.246, 29.956], [31.231, 29.974],
  [31.225, 29.995], [31.219, 30.014], [31.221, 30.031], [31.229, 30.043],
  [31.228, 30.058], [31.224, 30.074], [31.231, 30.088], [31.239, 30.104],
  [31.233, 30.121], [31.212, 30.132], [31.18, 30.142], [31.161, 30.148],
];

function isInCairo([lng = 0, lat = 0]: Position): boolean {
  return lng > 31.17 && lng < 31.4 && lat > 29.79 && lat < 30.3;
}

export function correctInCairo(rivers: Position[][]): Position[][] {
  const kept = rivers
    // The line that leaves Cairo for the north-east is the narrow Ismailia Canal.
    .filter(
      ([, second = []]) => !(isInCairo(second) && (second[0] ?? 0) > 31.25),
    )
    .map((river) => river.filter((point) => !isInCairo(point)));
  return [...kept, THROUGH_CAIRO];
}
