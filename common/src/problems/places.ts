export const placeProblems = {
  unknown_place: [404, 'This place is not among your saved places.'],
  home_exists: [
    409,
    'You already have a Home. Move it here, or save this as another kind of place.',
  ],
  work_exists: [
    409,
    'You already have a Work. Move it here, or save this as another kind of place.',
  ],
  place_in_use: [409, 'These routes use this place: {{routes}}.'],
  route_ends_would_meet: [
    409,
    'These routes would then start where they end: {{routes}}. Choose another point, or change them first.',
  ],
  route_exists: [409, 'This route is already saved as {{label}}.'],
} as const;
