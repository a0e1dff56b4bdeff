import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { expect, it } from 'vitest';
import { openApp } from '../support/app';
import { historyOf, pass, runPlan } from '../support/cleanup';
import { bytesOnDisk } from '../support/folder';

it('frees what a real npm left, after which npm and the project still work', async () => {
  const app = await openApp({
    '.npmrc': 'offline=true\naudit=false\nfund=false\nupdate-notifier=false\n',
    'code/greet/package.json': '{"name":"greet","version":"1.0.0"}',
    'code/greet/index.js': 'module.exports = "hello";',
    'code/shop/package.json': '{"name":"shop","private":true}',
  });
  const run = (command) =>
    execFileSync('sh', ['-c', command], {
      cwd: app.path('code/shop'),
      env: { PATH: process.env.PATH, HOME: app.home },
      stdio: 'pipe',
    }).toString();
  run('npm pack ../greet && npm install ./greet-1.0.0.tgz');
  run('find "$HOME" -exec touch -h -t 202001010000 {} +');
  const before = bytesOnDisk(app.home);

  await app.scan();
  await app.api.plan.add({ listed: { category: 'dev', risk: 'low' } });
  const runId = await runPlan(app);
  await pass(app);

  const { freedBytes, outcomes } = await historyOf(app, runId);
  expect(['.npm/_cacache', 'code/shop/node_modules'].filter((name) => existsSync(app.path(name)))).toEqual(
    [],
  );
  expect(freedBytes).toBe(before - bytesOnDisk(app.home));
  run(outcomes.find(({ path }) => path.endsWith('node_modules')).restoreCommand);
  expect(run('node -p "require(\'greet\')"')).toBe('hello\n');
});
