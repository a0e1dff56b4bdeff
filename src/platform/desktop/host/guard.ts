import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { TOKEN_PARAMETER } from '../protocol';

export const LOOPBACK = '127.0.0.1';

export const SECURITY_HEADERS = {
  'content-security-policy': [
    "default-src 'none'",
    // Skia is WebAssembly, and react-native-web writes its style sheet at run time.
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

export function newToken(): string {
  return randomBytes(24).toString('hex');
}

/**
 * Whether a request is meant for this host, and comes from no other site's page. `Host` gives away a site
 * that has pointed its own name at the loopback address.
 */
export function isOwnRequest({ headers: { host, origin }, socket }: IncomingMessage): boolean {
  const isOwnHost = [LOOPBACK, 'localhost'].some((name) => host === `${name}:${socket.localPort}`);
  return isOwnHost && (origin === undefined || origin === `http://${host}`);
}

export function carriesToken({ url = '' }: IncomingMessage, token: string): boolean {
  const offered = new URLSearchParams(url.split('?')[1]).get(TOKEN_PARAMETER) ?? '';
  return timingSafeEqual(digest(offered), digest(token));
}

/** Digests have one length, which a comparison in constant time needs. */
function digest(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
