import { HOUR, type Instant } from '../core/calendar.ts';
import { refuse } from '../problems/refusal.ts';

/** How many unknown codes one user may try, and in how long. */
const INVITE_GUESSES = { max: 10, within: HOUR } as const;

export interface InviteGuesses {
  guesses: number;
  /** When the first of them was made. */
  since: Instant;
}

/**
 * A user's count after they try a code. Past the limit the right code is refused
 * too, or the refusals would tell it from the wrong ones.
 */
export function countInviteTry(
  earlier: InviteGuesses | null,
  isRight: boolean,
  now: Instant,
): InviteGuesses {
  const { guesses, since } =
    earlier?.guesses && now - earlier.since < INVITE_GUESSES.within
      ? earlier
      : { guesses: 0, since: now };
  if (guesses >= INVITE_GUESSES.max) refuse('too_many_guesses');
  return { guesses: isRight ? guesses : guesses + 1, since };
}
