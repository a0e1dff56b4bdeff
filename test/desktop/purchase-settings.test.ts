import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { purchaseSettings } from '../../apps/purchase-settings';

const keys = (namedCurve) =>
  generateKeyPairSync('ec', {
    namedCurve,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
const { publicKey, privateKey } = keys('P-256');
const base64 = publicKey.split('\n').slice(1, -2).join('');
const url = 'https://buy.example/';

const check = (PURCHASE_SERVER_URL, PURCHASE_PUBLIC_KEY) =>
  purchaseSettings({ PURCHASE_SERVER_URL, PURCHASE_PUBLIC_KEY });

describe("a build's purchase settings", () => {
  it('may both be left out', () => {
    expect(check(undefined, ' ')).toBeUndefined();
  });

  it('take the key however it was pasted', () => {
    for (const pasted of [publicKey, base64, publicKey.replaceAll('\n', '\\n')]) {
      expect(check(' https://Buy.example ', pasted)).toEqual({ url, publicKey: base64 });
    }
  });

  it('allow plain HTTP on this machine only', () => {
    expect(check('http://localhost:8080', base64).url).toBe('http://localhost:8080/');
    expect(() => check('http://buy.example', base64)).toThrow('PURCHASE_SERVER_URL must');
  });

  it.each([
    ['no address', undefined, base64, 'PURCHASE_SERVER_URL is missing'],
    ['no key', url, undefined, 'PURCHASE_PUBLIC_KEY is missing'],
    ['no scheme', 'buy.example', base64, 'PURCHASE_SERVER_URL must'],
    ['the private key', url, privateKey, 'PURCHASE_PUBLIC_KEY must'],
    ['another curve', url, keys('P-384').publicKey, 'PURCHASE_PUBLIC_KEY must'],
    ['half a key', url, base64.slice(0, 60), 'PURCHASE_PUBLIC_KEY must'],
  ])('are refused with %s', (_, address, key, message) => {
    expect(() => check(address, key)).toThrow(message);
  });
});
