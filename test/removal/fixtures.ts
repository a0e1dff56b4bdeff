import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { TOP } from '../../src/engine/tree/tree';
import { nodeRemovalPorts } from '../../src/platform/desktop/removal';
import { readDisk } from '../support/disk';
import { realFiles } from '../support/ports';

export const CACHE = 'Library/Caches/org.example.viewer';

export const realPrograms = nodeRemovalPorts('').programs;

/** The real disk, with some calls passed through a function of `(real, ...values)`. */
export function filesWith(hooks) {
  const hooked = Object.entries(hooks).map(([name, hook]) => [
    name,
    (...values) => hook(realFiles[name], ...values),
  ]);
  return { ...realFiles, ...Object.fromEntries(hooked) };
}

/** Starts another program that holds the file open. The result quits it. */
export async function holdOpen(path) {
  const descriptor = fs.openSync(path, 'r');
  const program = spawn('sleep', ['600'], { stdio: [descriptor, 'ignore', 'ignore'] });
  await once(program, 'spawn');
  fs.closeSync(descriptor);
  onTestFinished(() => void program.kill());
  return () => program.kill() && once(program, 'exit');
}

export const inDataTrash = (app) =>
  fs.readdirSync(join(app.data, 'trash')).map((name) => join(app.data, 'trash', name));

export const exists = (app, name) => fs.lstatSync(app.path(name), { throwIfNoEntry: false }) !== undefined;

export function expectMapToMatchDisk(app, root = app.home) {
  const { tree } = app.inventory();
  const paths = [];
  tree.visit(TOP, (node) => void (node !== TOP && paths.push(tree.path(node).slice(root.length + 1))));
  expect(paths.sort()).toEqual(Object.keys(readDisk(root)).sort());
}
