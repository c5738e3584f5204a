import { LIMITS, type Page, Refusal } from '@carpool/common';
import { useSession } from '../stores/session.store';
import type { ApiCall } from './api-client';
import { client } from './backend';
import { reportFailedCall } from './crash-reports';
import { forgetSession } from './saved-session';

async function send<Reply>(call: ApiCall): Promise<Reply> {
  const { token } = useSession.getState();
  try {
    return await client<Reply>(call);
  } catch (error) {
    reportFailedCall(call, error);
    // A late reply to an earlier session must not end this one.
    const isCurrent = token === useSession.getState().token;
    if (error instanceof Refusal && error.status === 401 && isCurrent) {
      await forgetSession();
    }
    throw error;
  }
}

/** What the feature services call. */
export const api = {
  get: <Reply>(path: string, query?: object): Promise<Reply> =>
    send({ method: 'GET', path, query }),
  post: <Reply>(
    path: string,
    body: object = {},
    key?: string,
  ): Promise<Reply> => send({ method: 'POST', path, body, key }),
  put: <Reply>(path: string, body?: object): Promise<Reply> =>
    send({ method: 'PUT', path, body }),
  patch: <Reply>(path: string, body: object): Promise<Reply> =>
    send({ method: 'PATCH', path, body }),
  delete: <Reply>(path: string, query?: object): Promise<Reply> =>
    send({ method: 'DELETE', path, query }),

  /** Every page of a list that a limit keeps small. */
  async getAll<Item>(path: string, query?: object): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
      const page = await api.get<Page<Item>>(path, {
        ...query,
        limit: LIMITS.page,
        cursor,
      });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  },
};
