import { p256 } from '@noble/curves/nist.js';
import { base64, base64urlnopad, utf8 } from '@scure/base';
import * as v from 'valibot';
import { Id } from '../../model/basics';
import { PaidTier } from '../../model/entitlement';

const Claims = v.object({ tier: PaidTier, purchaseId: Id, exp: v.null() });
type Claims = v.InferOutput<typeof Claims>;

/** A P-256 public key in SPKI form ends with its uncompressed point. */
const POINT_BYTES = 65;

/** Takes a public key in PEM, with or without its first and last line. */
function publicPoint(publicKey: string): Uint8Array {
  return base64.decode(publicKey.replace(/-----[^-]+-----|\s/g, '')).slice(-POINT_BYTES);
}

/** What a token says, if the key signed it. It is checked as ES256, whatever its header claims. */
export function verifiedClaims(token: string, publicKey: string): Claims | undefined {
  const [header, payload, signature, ...rest] = token.split('.');
  try {
    const isSigned = p256.verify(
      base64urlnopad.decode(signature),
      utf8.decode(`${header}.${payload}`),
      publicPoint(publicKey),
      // ES256 allows both forms of a signature.
      { lowS: false },
    );
    if (!isSigned || rest.length > 0) return undefined;
    return v.parse(Claims, JSON.parse(utf8.encode(base64urlnopad.decode(payload))));
  } catch {
    return undefined;
  }
}
