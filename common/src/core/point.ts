export interface LatLng {
  lat: number;
  lng: number;
}

export interface Point extends LatLng {
  address: string;
}

export interface RouteEnds {
  fromLat: number;
  fromLng: number;
  toLat: number;
  toLng: number;
}

export interface RoutePoints extends RouteEnds {
  fromAddress: string;
  toAddress: string;
}

export const EGYPT = {
  south: 21.5,
  north: 32,
  west: 24.5,
  east: 37.1,
} as const;
export const EARTH_RADIUS_M = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance. */
export function distanceM(a: LatLng, b: LatLng): number {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

export function startOf(route: RoutePoints): Point {
  return { lat: route.fromLat, lng: route.fromLng, address: route.fromAddress };
}

export function endOf(route: RoutePoints): Point {
  return { lat: route.toLat, lng: route.toLng, address: route.toAddress };
}

export function routeBetween(from: Point, to: Point): RoutePoints {
  return {
    fromLat: from.lat,
    fromLng: from.lng,
    fromAddress: from.address,
    toLat: to.lat,
    toLng: to.lng,
    toAddress: to.address,
  };
}

export function endsOf(route: RouteEnds): [LatLng, LatLng] {
  return [
    { lat: route.fromLat, lng: route.fromLng },
    { lat: route.toLat, lng: route.toLng },
  ];
}
