// The look of the web map. It names no glyphs, so labels are set in the browser's own fonts.
import type { Language } from '@carpool/common';
import type {
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { HAS_SERVER } from '../../../services/backend';
import { BASEMAP_URL, roadTilesUrl } from '../../../services/map-data-service';
import type { Scheme } from '../../../styles/theme';
import { PALETTES } from '../../../styles/tokens';
import { LINE_WIDTH, type MapLine } from '../map-props';

const GROUND = {
  light: {
    water: '#a6d7e0',
    land: '#eeeee4',
    abroad: '#e0e0dc',
    street: '#ffffff',
    mainRoad: '#e8c98a',
  },
  dark: {
    water: '#1d3a40',
    land: '#262824',
    abroad: '#1c1c1c',
    street: '#41443f',
    mainRoad: '#665c42',
  },
};

interface Look {
  scheme: Scheme;
  language: Language;
  roadsVersion?: string;
  line?: MapLine;
}

function groundLayers({ scheme }: Look): LayerSpecification[] {
  const ground = GROUND[scheme];
  return [
    {
      id: 'sea',
      type: 'fill',
      source: 'basemap',
      filter: ['==', ['get', 'layer'], 'sea'],
      paint: { 'fill-color': ground.water },
    },
    {
      id: 'land',
      type: 'fill',
      source: 'basemap',
      filter: ['in', ['get', 'layer'], ['literal', ['egypt', 'abroad']]],
      paint: {
        'fill-color': [
          'match',
          ['get', 'layer'],
          'egypt',
          ground.land,
          ground.abroad,
        ],
      },
    },
    {
      id: 'rivers',
      type: 'line',
      source: 'basemap',
      filter: ['==', ['get', 'layer'], 'river'],
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint: {
        'line-color': ground.water,
        'line-width': [
          'interpolate',
          ['linear'],
          ['zoom'],
          5,
          1.5,
          11,
          8,
          13,
          20,
        ],
        // It is too coarse to be drawn among streets.
        'line-opacity': ['interpolate', ['linear'], ['zoom'], 12, 1, 13, 0],
      },
    },
  ];
}

function roadLayer({ scheme }: Look): LayerSpecification {
  const { street, mainRoad } = GROUND[scheme];
  return {
    id: 'roads',
    type: 'line',
    source: 'roads',
    'source-layer': 'edges',
    layout: {
      'line-cap': 'round',
      'line-sort-key': ['-', ['get', 'road_class']],
    },
    paint: {
      // Valhalla's classes run from 0, motorway, to 7, service road.
      'line-color': ['step', ['get', 'road_class'], mainRoad, 3, street],
      'line-width': [
        'interpolate',
        ['exponential', 1.6],
        ['zoom'],
        9,
        ['step', ['get', 'road_class'], 1.2, 3, 0.8, 5, 0.3],
        17,
        ['step', ['get', 'road_class'], 14, 3, 12, 5, 7],
      ],
    },
  };
}

function routeLayer({ scheme, line }: Look): LayerSpecification {
  return {
    id: 'route',
    type: 'line',
    source: 'route',
    layout: { 'line-join': 'round', 'line-cap': 'round' },
    paint: {
      'line-color': PALETTES[scheme].route,
      'line-width': LINE_WIDTH,
      ...(line?.approximate && { 'line-dasharray': [1, 2] }),
    },
  };
}

function labelPaint(scheme: Scheme): SymbolLayerSpecification['paint'] {
  return {
    'text-color': PALETTES[scheme].textSecondary,
    'text-halo-color': GROUND[scheme].land,
    'text-halo-width': 1.5,
  };
}

function streetNameLayer({ scheme, language }: Look): LayerSpecification {
  return {
    id: 'street-names',
    type: 'symbol',
    source: 'roads',
    'source-layer': 'names',
    layout: {
      'symbol-placement': 'line',
      'text-field': ['get', language],
      'text-font': ['sans-serif'],
      'text-size': 12,
      'text-padding': 6,
    },
    paint: labelPaint(scheme),
  };
}

function labelLayer({ scheme, language }: Look): LayerSpecification {
  return {
    id: 'names',
    type: 'symbol',
    source: 'basemap',
    filter: [
      'all',
      ['==', ['get', 'layer'], 'name'],
      ['>=', ['zoom'], ['get', 'minZoom']],
    ],
    layout: {
      'text-field': ['get', language],
      'text-font': ['sans-serif'],
      'text-size': ['step', ['get', 'minZoom'], 15, 7, 13, 11, 12],
      'text-max-width': 8,
      'text-padding': 8,
      'symbol-sort-key': ['get', 'minZoom'],
    },
    paint: labelPaint(scheme),
  };
}

export function mapStyle(look: Look): StyleSpecification {
  const { scheme, roadsVersion, line } = look;
  const style: StyleSpecification = {
    version: 8,
    transition: { duration: 0 },
    sources: {
      route: {
        type: 'geojson',
        data: {
          type: 'MultiLineString',
          coordinates: line ? [line.points.map((at) => [at.lng, at.lat])] : [],
        },
      },
    },
    layers: [],
  };
  if (HAS_SERVER) {
    style.sources.basemap = { type: 'geojson', data: BASEMAP_URL, maxzoom: 14 };
  }
  if (roadsVersion) {
    style.sources.roads = {
      type: 'vector',
      tiles: [roadTilesUrl(roadsVersion)],
      minzoom: 7,
      maxzoom: 14,
    };
  }
  style.layers = [
    // What shows while the rest loads.
    {
      id: 'ground',
      type: 'background',
      paint: { 'background-color': GROUND[scheme].land },
    },
    ...(HAS_SERVER ? groundLayers(look) : []),
    ...(roadsVersion ? [roadLayer(look)] : []),
    routeLayer(look),
    ...(roadsVersion ? [streetNameLayer(look)] : []),
    ...(HAS_SERVER ? [labelLayer(look)] : []),
  ];
  return style;
}
