import { createPublicKey } from 'node:crypto';
import { LaunchError } from '../src/platform/desktop/host/launch-error';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

/** A build's purchase server, checked. Nothing when neither of its two settings is given. */
export function purchaseSettings(variables: Record<string, string | undefined>) {
  const url = variables.PURCHASE_SERVER_URL?.trim();
  const publicKey = variables.PURCHASE_PUBLIC_KEY?.trim();
  if (!url && !publicKey) return undefined;
  if (!url) throw new LaunchError('PURCHASE_SERVER_URL is missing. It goes with PURCHASE_PUBLIC_KEY.');
  if (!publicKey) throw new LaunchError('PURCHASE_PUBLIC_KEY is missing. It goes with PURCHASE_SERVER_URL.');
  return { url: checkedUrl(url), publicKey: checkedKey(publicKey) };
}

/** An install's id is the key to its purchase, so it does not cross a network in the clear. */
function checkedUrl(text: string): string {
  if (URL.canParse(text)) {
    const { protocol, hostname, origin, pathname } = new URL(text);
    if (protocol === 'https:' || (protocol === 'http:' && LOOPBACK_NAMES.includes(hostname)))
      return origin + pathname;
  }
  throw new LaunchError(
    `PURCHASE_SERVER_URL must be an https:// address, or http://localhost, not "${text}".`,
  );
}

function checkedKey(text: string): string {
  const base64 = text.replace(/-----[^-]+-----|\\n|\s/g, '');
  if (curveOf(base64) === 'prime256v1') return base64;
  throw new LaunchError(
    "PURCHASE_PUBLIC_KEY must be the purchase server's public P-256 key, in PEM or base64. Its private key never goes into a build.",
  );
}

function curveOf(base64: string): string | undefined {
  try {
    return createPublicKey({ key: Buffer.from(base64, 'base64'), format: 'der', type: 'spki' })
      .asymmetricKeyDetails?.namedCurve;
  } catch {
    return undefined;
  }
}
