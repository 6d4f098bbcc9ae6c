import { ApiError } from '@levelmark/core';
import { millisecondsInMinute } from 'date-fns/constants';
import ipaddr from 'ipaddr.js';

import type { ServerDependencies } from '../dependencies';
import { decrementAttemptCounter, incrementAttemptCounter } from './attemptCounters';

const WINDOW_MINUTES = 15;
const MAX_ATTEMPTS_PER_EMAIL = 10;
const MAX_ATTEMPTS_PER_ADDRESS = 100;

export interface Attempt {
  /** Each action has its own limits. */
  action: 'sign-in' | 'forgot-password' | 'new-password';
  ipAddress: string;
  email: string;
}

/** One IPv6 subscriber can use every address of a /64 network. */
function getNetworkAddress(ipAddress: string): string {
  if (!ipaddr.IPv6.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.IPv6.parse(ipAddress);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/64`).toString();
}

/** Both limits are per IP address, so that a stranger cannot lock a member out. */
function listLimits({ action, ipAddress, email }: Attempt): { key: string; maxCount: number }[] {
  const addressKey = `${action} ${getNetworkAddress(ipAddress)}`;
  return [
    { key: addressKey, maxCount: MAX_ATTEMPTS_PER_ADDRESS },
    { key: `${addressKey} ${email}`, maxCount: MAX_ATTEMPTS_PER_EMAIL },
  ];
}

/** Throws `rate_limited` past a limit. Call it before the work, so that concurrent attempts count. */
export async function countAttempt(
  { database, getNowMs }: ServerDependencies,
  attempt: Attempt,
): Promise<void> {
  const window = { nowMs: getNowMs(), windowMs: WINDOW_MINUTES * millisecondsInMinute };
  for (const { key, maxCount } of listLimits(attempt)) {
    if ((await incrementAttemptCounter(database, key, window)) > maxCount) {
      const message = `Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`;
      throw new ApiError('rate_limited', message);
    }
  }
}

/** Uncounts a successful attempt. */
export async function refundAttempt(
  { database }: ServerDependencies,
  attempt: Attempt,
): Promise<void> {
  for (const { key } of listLimits(attempt)) await decrementAttemptCounter(database, key);
}
