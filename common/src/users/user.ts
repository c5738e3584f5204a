import { type Instant, toIso } from '../core/calendar.ts';
import { flagField, oneOf, text } from '../core/fields.ts';

export const GENDERS = ['male', 'female'] as const;
export const LANGUAGES = ['en', 'ar'] as const;
export const THEMES = ['system', 'light', 'dark'] as const;

export type Gender = (typeof GENDERS)[number];
export type Language = (typeof LANGUAGES)[number];
export type Theme = (typeof THEMES)[number];

export const profileFields = {
  displayName: text(50),
  gender: oneOf(GENDERS),
  language: oneOf(LANGUAGES),
  theme: oneOf(THEMES),
  sharePhone: flagField,
  circlesOnly: flagField,
};

export interface ProfileInput {
  displayName: string;
  gender: Gender;
  language: Language;
  theme?: Theme;
  sharePhone?: boolean;
  /** Search and alerts offer only rides whose driver shares a circle with them. */
  circlesOnly?: boolean;
}

export interface UserRecord extends Required<ProfileInput> {
  id: string;
  /** Null, and the name empty, once the account is deleted. */
  phone: string | null;
  /** Changes with the photo, so that its address can be cached. */
  photoId: string | null;
  tripsCompleted: number;
  suspendedAt: Instant | null;
  createdAt: Instant;
}

/** Enough to speak of someone, and nothing to follow them by. A deleted account has an empty name. */
export interface NamedPerson {
  id: string;
  displayName: string;
  gender: Gender;
}

/** Someone as those who may ride with them see them. */
export interface Person extends NamedPerson {
  tripsCompleted: number;
  /** A path on the server, which needs the bearer token. */
  photoUrl?: string;
  /** Only between a driver and an accepted rider, if its owner shares it. */
  phone?: string;
}

export interface User extends Person, Required<ProfileInput> {
  createdAt: string;
}

export interface SignInResult {
  token: string;
  isNew: boolean;
  user?: User;
}

export type PersonRecord = Omit<
  UserRecord,
  'language' | 'theme' | 'circlesOnly' | 'suspendedAt' | 'createdAt'
>;

export function presentName({
  id,
  displayName,
  gender,
}: NamedPerson): NamedPerson {
  return { id, displayName, gender };
}

export function presentPerson(
  user: PersonRecord,
  { ridingTogether = false } = {},
): Person {
  return {
    ...presentName(user),
    tripsCompleted: user.tripsCompleted,
    photoUrl: user.photoId ? `/photos/${user.photoId}` : undefined,
    phone: (ridingTogether && user.sharePhone && user.phone) || undefined,
  };
}

export function presentUser(user: UserRecord): User {
  return {
    ...presentPerson(user),
    phone: user.phone ?? undefined,
    language: user.language,
    theme: user.theme,
    sharePhone: user.sharePhone,
    circlesOnly: user.circlesOnly,
    createdAt: toIso(user.createdAt),
  };
}

export function newUser(
  id: string,
  phone: string,
  profile: ProfileInput,
  now: Instant,
): UserRecord {
  return {
    id,
    phone,
    displayName: profile.displayName,
    gender: profile.gender,
    language: profile.language,
    theme: profile.theme ?? 'system',
    sharePhone: profile.sharePhone ?? false,
    circlesOnly: profile.circlesOnly ?? false,
    photoId: null,
    tripsCompleted: 0,
    suspendedAt: null,
    createdAt: now,
  };
}
