const rule = (name, from, to) => ({ name, severity: 'error', from, to });

export default {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule('product-stands-alone', { path: '^(src|apps|server)/' }, { path: '^(dev|test|bench)/' }),
    rule(
      'shared-code-has-no-node',
      { path: '^(src/(engine|model|rules|ui|platform/phone)|server/client)/' },
      { dependencyTypes: ['core'] },
    ),
    rule(
      'engine-is-plain',
      { path: '^src/(engine|model|rules)/' },
      { path: '^(apps|server|src/(ui|platform))/|node_modules/(@?react|@?expo|@lingui)' },
    ),
    rule(
      'endpoint-only-reads-the-snapshot',
      { path: '^src/engine/endpoint/' },
      {
        path: '^src/engine/',
        pathNot: '^src/engine/(endpoint/|explore/|tree/|inventory/inventory|ports/tcp|turns)',
      },
    ),
    rule('model-is-a-leaf', { path: '^src/model/' }, { path: '^src/', pathNot: '^src/model/' }),
    rule('rules-are-data', { path: '^src/rules/' }, { path: '^src/', pathNot: '^src/(model|rules)/' }),
    rule(
      'screens-know-the-api-only',
      { path: '^src/ui/' },
      { path: '^(apps|server|src)/', pathNot: '^src/(ui|model)/|^src/engine/api/router' },
    ),
    rule(
      'screens-take-only-types',
      { path: '^src/ui/' },
      { path: '^src/engine/', dependencyTypesNot: ['type-only'] },
    ),
    rule(
      'platforms-stay-apart',
      { path: '^src/platform/([^/]+)/' },
      { path: '^src/platform/', pathNot: '^src/platform/$1/' },
    ),
    rule('only-production-entries-reach-the-server', { path: '^(src|dev)/' }, { path: '^server/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/.*/dist/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
