import type { User } from '@carpool/common';
import { useState } from 'react';
import { useSession } from '../stores/session.store';

/** For signed-in screens. It keeps its value while they leave after sign-out. */
export function useMe(): User {
  const user = useSession((session) => session.user);
  const [first] = useState(user);
  return (user ?? first) as User;
}
