// How to reach PostgreSQL, and how to tell that it can't be reached.

export function connectionOptions(connectionString: string): {
  connectionString: string;
  connectionTimeoutMillis: number;
  keepAlive: boolean;
} {
  return { connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
}

const NETWORK_CODE =
  /^E(CONN|PIPE|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_|TIMEDOUT)/;
// SQLSTATE classes: connection lost, out of resources, shutting down or starting.
const SERVER_CODE = /^(08|53|57P)/;
// The driver's own errors have no code.
const DRIVER_TEXT =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = error as Record<string, string>;
  return (
    NETWORK_CODE.test(code) ||
    SERVER_CODE.test(code) ||
    DRIVER_TEXT.test(message)
  );
}
