import { createPublicKey, generateKeyPairSync } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

const file = resolve(process.argv[2] ?? 'signing-key.pem');

try {
  if (existsSync(file)) {
    console.error('This key exists and was kept, since apps built for it accept no other.');
  } else {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    writeFileSync(file, privateKey.export({ type: 'pkcs8', format: 'pem' }), { flag: 'wx', mode: 0o600 });
  }
  const publicKey = createPublicKey(readFileSync(file)).export({ type: 'spki', format: 'der' });
  console.log(`SIGNING_KEY_FILE=${file}\nPURCHASE_PUBLIC_KEY=${publicKey.toString('base64')}`);
} catch (error) {
  console.error(`${file} cannot be used as a key file. ${String(error)}`);
  process.exitCode = 1;
}
