import { createHash } from 'node:crypto';
import { expect, it } from 'vitest';
import { dockerSockets } from '../../src/platform/desktop/tools/docker-sockets';
import { scratch } from '../support/app';

// These only work out names. Nothing here connects to one.

const context = (name, Host) => ({
  '.docker/config.json': JSON.stringify({ currentContext: name }),
  [`.docker/contexts/meta/${createHash('sha256').update(name).digest('hex')}/meta.json`]: JSON.stringify({
    Endpoints: { docker: { Host } },
  }),
});

it('takes a local DOCKER_HOST alone, and knows where that engine keeps its data', async () => {
  const home = scratch(context('work', 'unix:///work.sock'));
  const socket = `${home}/.colima/arm/docker.sock`;
  expect(await dockerSockets(home, { DOCKER_HOST: `unix://${socket}` })).toEqual([
    { socket, storedIn: [`${home}/.colima/_lima`] },
  ]);
});

it('puts the current context before the usual sockets', async () => {
  const home = scratch(context('work', 'unix:///work.sock'));
  const [first, second] = await dockerSockets(home, {});
  expect([first.socket, second.socket]).toEqual(['/work.sock', `${home}/.docker/run/docker.sock`]);
});

it.each([
  ['a remote DOCKER_HOST', {}, { DOCKER_HOST: 'tcp://build.example:2375' }],
  ['a remote context', context('far', 'ssh://me@build.example'), {}],
  ['a context that is gone', {}, { DOCKER_CONTEXT: 'old' }],
  ['damaged settings', { '.docker/config.json': '{"currentCon' }, {}],
])('passes over %s', async (_, files, variables) => {
  const [home, plain] = [scratch(files), scratch()];
  const namesIn = async (folder, given) =>
    (await dockerSockets(folder, given)).map(({ socket }) => socket.replace(folder, '~'));
  expect(await namesIn(home, variables)).toEqual(await namesIn(plain, {}));
});
