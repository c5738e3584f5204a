export const map = {
  name: 'Map',
  droppedPin: 'Dropped pin',
  from: 'From: {{address}}',
  to: 'To: {{address}}',
  underMetres: 'under {{value}} m',
  unavailable: 'The map can’t be shown here.',
  dataTitle: 'Map data',
  approximate:
    'Built-in districts and landmarks are placed approximately. Drag the pin to the exact spot.',
  credits: {
    osm: '© OpenStreetMap contributors',
    wof: 'Who’s On First',
    geonames: 'GeoNames',
    naturalEarth: 'Natural Earth',
  },
  licences: {
    osm: 'Streets, roads and places, under the Open Database License',
    wof: 'Places, under its sources’ licences',
    geonames: 'Towns, under Creative Commons Attribution',
    naturalEarth: 'Coasts, borders and the Nile, in the public domain',
  },
};
