import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import {
  CODES_PER_ADDRESS_WINDOW_MS,
  CODES_PER_CONTACT,
  CODES_PER_CONTACT_AND_ADDRESS,
  INVITE_GUESSES,
  INVITES_PER_OPERATOR,
  MINUTE_MS,
  SECOND_MS,
} from '#common/limits.js';
import { countOf } from '#common/text.js';
import { problem } from '../errors.js';

/**
 * Each limit counts one attempt against a key and gives a function that takes it back, or throws
 * 429. Never call one in a transaction.
 */
export function createRateLimits(pool, vault, { signInsPerIp }) {
  function limit(keyPrefix, { count, windowMs }, attempts) {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points: count,
      duration: windowMs / SECOND_MS,
    });
    return async (key) => {
      const hashed = vault.hash(key);
      await limiter.consume(hashed).catch((refusal) => {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        const wait = countOf(Math.ceil(refusal.msBeforeNext / MINUTE_MS), 'minute');
        throw problem('rate_limited', {
          message: `Too many ${attempts}: the limit is ${count} in ${windowMs / MINUTE_MS} minutes. Try again in ${wait}.`,
          retryAfterSeconds: Math.ceil(refusal.msBeforeNext / SECOND_MS),
        });
      });
      return () => limiter.reward(hashed);
    };
  }

  const perAddress = { count: signInsPerIp, windowMs: CODES_PER_ADDRESS_WINDOW_MS };
  return {
    codesPerAddress: limit('address', perAddress, 'codes from this network'),
    codesPerContactAndAddress: limit('pair', CODES_PER_CONTACT_AND_ADDRESS, 'codes'),
    codesPerContact: limit('contact', CODES_PER_CONTACT, 'codes'),
    inviteGuesses: limit('guess', INVITE_GUESSES, 'invite codes tried'),
    invitesSent: limit('invite', INVITES_PER_OPERATOR, 'invites'),
  };
}
