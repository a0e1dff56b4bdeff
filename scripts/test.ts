/** `npm test [-- SCRIPT...]`: runs every check, then any scripts named, and adds up their results. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sum } from '../src/model/basics';

/** These use one core, and run beside the suites, which leave one free. */
const CHECKS = ['typecheck', 'lint', 'imports', 'unused', 'languages'];
const SUITES = ['test:unit', 'test:phone'];
/** The browsers take every core, and one journey times Stop, so nothing runs beside them. */
const ALONE = ['test:acceptance', ...process.argv.slice(2)];

interface Counts {
  passed: number;
  failed: number;
}

type Result = Counts & { script: string; seconds: number };
type Output = 'inherit' | number;
type Report =
  { numPassedTests: number; numFailedTests: number } | { stats: { expected: number; unexpected: number } };

const REPORT_FLAGS: Record<string, ((file: string) => string[]) | undefined> = {
  'test:unit': (file) => ['--reporter=default', '--reporter=json', `--outputFile.json=${file}`],
  'test:phone': (file) => ['--json', `--outputFile=${file}`],
  'test:acceptance': () => ['--reporter=list,json'],
};

const folder = mkdtempSync(join(tmpdir(), 'msc-report-'));

function countsIn(file: string): Counts | undefined {
  if (!existsSync(file)) return undefined;
  const report = JSON.parse(readFileSync(file, 'utf8')) as Report;
  return 'stats' in report
    ? { passed: report.stats.expected, failed: report.stats.unexpected }
    : { passed: report.numPassedTests, failed: report.numFailedTests };
}

/** A script that has no tests of its own counts as one. */
async function run(script: string, output: Output): Promise<Result> {
  const start = performance.now();
  const file = join(folder, `${script}.json`);
  const child = spawn('npm', ['run', script, '--', ...(REPORT_FLAGS[script]?.(file) ?? [])], {
    stdio: ['ignore', output, output],
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: file },
  });
  await once(child, 'close');
  const isGreen = child.exitCode === 0;
  const { passed, failed } = countsIn(file) ?? { passed: Number(isGreen), failed: 0 };
  const seconds = Math.round((performance.now() - start) / 1000);
  return { script, passed, failed: Math.max(failed, Number(!isGreen)), seconds };
}

async function inTurn(scripts: string[], output: Output = 'inherit'): Promise<Result[]> {
  const results = [];
  for (const script of scripts) results.push(await run(script, output));
  return results;
}

const checksLog = join(folder, 'checks.log');
const sideBySide = await Promise.all([inTurn(SUITES), inTurn(CHECKS, openSync(checksLog, 'a'))]);
console.log(readFileSync(checksLog, 'utf8'));
const results = [...sideBySide.flat(), ...(await inTurn(ALONE))];
rmSync(folder, { recursive: true });

const failed = sum(results, (result) => result.failed);
console.table(results);
console.log(`${sum(results, (result) => result.passed)} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
