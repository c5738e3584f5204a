import type { Notice, Page } from '@carpool/common';
import { api } from '../api';

export function fetchInbox(cursor?: string): Promise<Page<Notice>> {
  return api.get('/inbox', { cursor });
}

/** Without ids, every notice. */
export function markRead(ids?: string[]): Promise<unknown> {
  return api.post('/inbox/read', { ids });
}
