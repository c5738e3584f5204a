import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The caller's network address, for limits. One IPv6 subscriber holds a whole /64. */
export function addressOf({ ip = '' }: Pick<Request, 'ip'>): string {
  // Behind a proxy it comes from a header, and may be any text.
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
