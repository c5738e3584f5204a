import { common } from './common';
import { signIn } from './sign-in';
import { home } from './home';
import { trips } from './trips';
import { tripDetail } from './trip-detail';
import { offer } from './offer';
import { vehicles } from './vehicles';
import { schedules } from './schedules';
import { standingSeats } from './standing-seats';
import { requests } from './requests';
import { trust } from './trust';
import { settings } from './settings';
import { places } from './places';
import { search } from './search';
import { map } from './map';
import { live } from './live';
import { notices } from './notices';
import { problems } from './problems';

export const ar = {
  common,
  signIn,
  home,
  trips,
  tripDetail,
  offer,
  vehicles,
  schedules,
  standingSeats,
  requests,
  trust,
  settings,
  places,
  search,
  map,
  live,
  notices,
  problems,
};
