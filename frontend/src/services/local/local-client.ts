import { refuse } from '@carpool/common';
import type { ApiCall, ApiClient } from '../api-client';
import type { Credentials } from '../http-client';
import { accountRoutes, LOCAL_TOKEN, publicRoutes } from './account-routes';
import { driverRoutes } from './driver-routes';
import type { Memory } from './memory';
import { placeRoutes } from './place-routes';
import { requestRoutes } from './request-routes';
import { Call, type Routes } from './route';
import { tripRoutes } from './trip-routes';

const ROUTES: Routes = {
  ...publicRoutes,
  ...accountRoutes,
  ...driverRoutes,
  ...tripRoutes,
  ...requestRoutes,
  ...placeRoutes,
};

const ID = /[\da-f-]{36}/;

/** As over a wire: no shared objects, and no undefined values. */
function copy<Value>(value: unknown): Value {
  return JSON.parse(JSON.stringify(value ?? {}));
}

export function createLocalClient(
  memory: Memory,
  credentials: Credentials,
): ApiClient {
  return async <Reply>({ method, path, query, body }: ApiCall) => {
    const name = `${method} ${path.replace(ID, ':id')}`;
    const route = ROUTES[name] ?? refuse('not_found');
    const isSignedIn =
      credentials().token === LOCAL_TOKEN && memory.phone !== null;
    if (!isSignedIn && !publicRoutes[name]) refuse('unauthorized');
    memory.catchUp();
    return copy<Reply>(
      route(new Call(memory, ID.exec(path)?.[0] ?? '', copy(body ?? query))),
    );
  };
}
