import type { Rule } from './rule';

type Defaulted = 'kind' | 'consequence';

/** Rules for what a build or an install leaves in a project. */
export function outputs(rules: (Omit<Rule, Defaulted> & Partial<Pick<Rule, Defaulted>>)[]): Rule[] {
  return rules.map((rule) => ({ kind: 'project_outputs', consequence: 'project_rebuilds', ...rule }));
}
