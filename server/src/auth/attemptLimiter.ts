import { normalizeIP } from '@fastify/rate-limit';
import { ApiError, typedEmailSchema } from '@levelmark/core';
import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { App } from '../http/app';

const WINDOW_MINUTES = 15;
const MAX_ATTEMPTS_PER_ACCOUNT = 10;
const MAX_ATTEMPTS_PER_ADDRESS = 100;

const emailBodySchema = z.object({ email: typedEmailSchema });

interface AttemptLimiter {
  /** Throws `rate_limited` past the limit. */
  countAttempt(request: FastifyRequest): Promise<void>;
  /** Uncounts a successful attempt. */
  refundAttempt(request: FastifyRequest): Promise<void>;
}

export function getRequestEmail(request: FastifyRequest): string {
  return emailBodySchema.parse(request.body).email;
}

/** Both limits are per IP address, so that a stranger cannot lock a member out. */
export function createAttemptLimiter(
  app: App,
  getAccountKey: (request: FastifyRequest) => string,
): AttemptLimiter {
  const timeWindow = WINDOW_MINUTES * millisecondsInMinute;
  const limiters = [
    app.createRateLimit({ timeWindow, max: MAX_ATTEMPTS_PER_ADDRESS }),
    app.createRateLimit({
      timeWindow,
      max: MAX_ATTEMPTS_PER_ACCOUNT,
      keyGenerator: (request) => `${normalizeIP(request.ip)}/${getAccountKey(request)}`,
    }),
  ];
  return {
    async countAttempt(request) {
      for (const applyLimit of limiters) {
        const limit = await applyLimit(request);
        if (!limit.isAllowed && limit.isExceeded) {
          const message = `Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`;
          throw new ApiError('rate_limited', message);
        }
      }
    },
    async refundAttempt(request) {
      for (const applyLimit of limiters) await applyLimit(request, { refund: true });
    },
  };
}
