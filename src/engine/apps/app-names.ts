import type { InstalledApp } from '../../model/app';
import type { Finding } from '../../model/finding';
import { keyOf } from './keys';

/** A cache that is filed under an installed app's id is shown under that app's name. */
export function withAppNames(findings: readonly Finding[], apps: readonly InstalledApp[]): Finding[] {
  const names = new Map(apps.map(({ app }) => [app.id, app.name]));
  return findings.map((finding) => {
    const { about } = finding;
    const label = about && finding.category === 'cache' && names.get(keyOf(about.label));
    return label ? { ...finding, about: { ...about, label } } : finding;
  });
}
