import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber holds a whole /64, so its addresses share one rate limit key. */
export function getClientAddressKey(request: Request): string {
  if (request.ip === undefined || !ipaddr.isValid(request.ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(request.ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
