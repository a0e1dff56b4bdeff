/** `npm test [-- SCRIPT...]`: runs every check, then any scripts named, and adds up their results. */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sum } from '../src/model/basics';

const SCRIPTS = ['lint', 'typecheck', 'imports', 'languages', 'test:unit', 'test:phone', 'test:acceptance'];

interface Counts {
  passed: number;
  failed: number;
}

type Report =
  { numPassedTests: number; numFailedTests: number } | { stats: { expected: number; unexpected: number } };

const folder = mkdtempSync(join(tmpdir(), 'msc-report-'));
const reportFile = join(folder, 'report.json');

const VITEST_REPORT = ['--reporter=default', '--reporter=json', `--outputFile.json=${reportFile}`];
const REPORT_FLAGS: Record<string, string[] | undefined> = {
  'test:unit': VITEST_REPORT,
  'test:phone': ['--json', `--outputFile=${reportFile}`],
  'test:acceptance': ['--reporter=list,json'],
};

function takeReport(): Counts | undefined {
  if (!existsSync(reportFile)) return undefined;
  const report = JSON.parse(readFileSync(reportFile, 'utf8')) as Report;
  rmSync(reportFile);
  return 'stats' in report
    ? { passed: report.stats.expected, failed: report.stats.unexpected }
    : { passed: report.numPassedTests, failed: report.numFailedTests };
}

/** A script that has no tests of its own counts as one. */
function run(script: string): Counts & { script: string; seconds: number } {
  const start = performance.now();
  const { status } = spawnSync('npm', ['run', script, '--', ...(REPORT_FLAGS[script] ?? [])], {
    stdio: 'inherit',
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
  });
  const { passed, failed } = takeReport() ?? { passed: Number(status === 0), failed: 0 };
  const seconds = Math.round((performance.now() - start) / 1000);
  return { script, passed, failed: Math.max(failed, Number(status !== 0)), seconds };
}

const results = [...SCRIPTS, ...process.argv.slice(2)].map(run);
rmSync(folder, { recursive: true });

const failed = sum(results, (result) => result.failed);
console.table(results);
console.log(`${sum(results, (result) => result.passed)} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
