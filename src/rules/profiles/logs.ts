import type { Rule } from '../rule';

export const LOG_RULES: Rule[] = [
  {
    id: 'crash-reports',
    name: '',
    kind: 'app_crash_reports',
    consequence: 'logs_gone',
    paths: [
      '~/Library/{Logs/DiagnosticReports{,/Retired},Application Support/CrashReporter}/*',
      '~/java_error_in_*.hprof',
    ],
    takes: 'files',
    row: 'shared',
    example: ['Library/Logs/DiagnosticReports/Viewer-2025-03-01.ips', 'heap.hprof'],
  },
  // A `.log` file anywhere else can be a database's journal.
  {
    id: 'user-logs',
    name: '',
    kind: 'app_logs',
    consequence: 'logs_gone',
    paths: ['~/Library/Logs/*', '~/{.xsession-errors.old,.local/share/xorg/*.old}'],
    takes: 'both',
    isGeneric: true,
    example: ['Library/Logs/Viewer', 'Library/Application Support/Viewer/000003.log'],
  },
  {
    id: 'android-logs',
    name: '',
    kind: 'app_logs',
    consequence: 'reports_lost',
    paths: ['**/*.log'],
    platform: 'android',
    takes: 'files',
    except: /leveldb|app_webview|app_chrome|shared_proto_db|\/\d+\.log$/,
    minAgeDays: 7,
    example: ['Tracker/debug.log', 'Tracker/leveldb/current.log'],
  },
];
