import { createSigner as createJwtSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { createHmac } from 'node:crypto';

export interface Claims {
  userId: string;
  signInId: string;
  expiresAt: number;
}

export interface Signer {
  makeToken: (claims: Claims, now: number) => string;
  /** Checks the signature only: expiry and revocation are for `authenticate`. */
  readToken: (token: string) => Claims | undefined;
  /** A keyed hash, for what must be recognised later but never read back. */
  digest: (text: string) => string;
}

export function createSigner(secret: string): Signer {
  const sign = createJwtSigner({ key: secret, algorithm: 'HS256' });
  const verify = createVerifier({ key: secret, algorithms: ['HS256'], ignoreExpiration: true });
  const verified = new LRUCache<string, Claims>({
    max: 5000,
    memoMethod: (token) => {
      const { sub, sid, exp } = verify(token) as { sub: string; sid: string; exp: number };
      return { userId: sub, signInId: sid, expiresAt: exp * 1000 };
    },
  });
  const seconds = (time: number): number => Math.floor(time / 1000);
  return {
    makeToken: ({ userId, signInId, expiresAt }, now) =>
      sign({ sub: userId, sid: signInId, iat: seconds(now), exp: seconds(expiresAt) }),
    readToken: (token) => {
      try {
        return token ? verified.memo(token) : undefined;
      } catch {
        return undefined;
      }
    },
    digest: (text) => createHmac('sha256', `digest ${secret}`).update(text).digest('base64url'),
  };
}
