export interface ApiCall {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: object;
  /** Makes a repeated POST happen once. */
  key?: string;
}

/** Rejects with a `Refusal` if the server said no, else with `Unreachable`. */
export type ApiClient = <Reply>(call: ApiCall) => Promise<Reply>;

/** No answer came, so the call may or may not have happened. */
export class Unreachable extends Error {}
