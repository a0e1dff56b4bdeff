import { execFileSync, spawnSync } from 'node:child_process';
import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { onTestFinished } from 'vitest';

/** In CI a test that needs a mount runs whatever the machine allows, so that it cannot be skipped unseen. */
export const canMount = Boolean(process.env.CI) || spawnSync('unshare', ['--mount', 'true']).status === 0;
export const canMountDead = Boolean(process.env.CI) || (canMount && existsSync('/dev/fuse'));

/** Mounts until the test ends. The result unmounts sooner. */
function mount(options, path, descriptors = []) {
  mkdirSync(path, { recursive: true });
  execFileSync('mount', [...options, path], { stdio: ['ignore', 'ignore', 'pipe', ...descriptors] });
  const unmount = () => void spawnSync('umount', ['--lazy', '--no-canonicalize', path]);
  onTestFinished(unmount);
  return unmount;
}

export const mountTmpfs = (path, { size = '64m' } = {}) =>
  mount(['-t', 'tmpfs', '-o', `size=${size}`, 'tmpfs'], path);

export const bindMount = (from, path) => mount(['--bind', from], path);

/** A real mount that never answers, like a share whose server is gone: FUSE, with nobody reading its requests. */
export function mountDead(path) {
  const device = openSync('/dev/fuse', 'r+');
  onTestFinished(() => closeSync(device));
  const options = `fd=3,rootmode=40000,user_id=${process.getuid()},group_id=${process.getgid()}`;
  return mount(['--internal-only', '-t', 'fuse', '-o', options, 'dead'], path, [device]);
}
