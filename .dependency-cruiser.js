/** The directories under src that each one may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  storage: ['services'],
  data: ['domain', 'services', 'storage'],
  sync: ['data', 'domain', 'services', 'storage'],
  'import-export': ['data', 'domain', 'services', 'storage', 'sync'],
  ui: ['domain', 'services'],
  routes: ['data', 'domain', 'services', 'ui'],
  records: ['data', 'domain', 'import-export', 'routes', 'services', 'storage', 'sync', 'ui'],
  features: [
    'data',
    'domain',
    'import-export',
    'records',
    'routes',
    'services',
    'storage',
    'sync',
    'ui',
  ],
  device: ['domain', 'services', 'ui'],
};

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) =>
      forbidImport(
        `${layer}-import-direction`,
        { path: `^src/${layer}/` },
        { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
      ),
    ),
    forbidImport(
      'no-cycle',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbidImport('no-unresolved-import', {}, { couldNotResolve: true, path: '^\\.' }),
    forbidImport(
      'no-import-between-features',
      { path: '^src/features/([^/]+)/' },
      { path: '^src/features/', pathNot: '^src/features/$1/' },
    ),
    forbidImport(
      'no-development-code-in-production',
      { path: '^(src/|index\\.ts)' },
      { path: '^(dev|test|bench)/' },
    ),
    forbidImport(
      'device-only-from-entry',
      { path: '^src/', pathNot: '^src/device/' },
      { path: '^src/device/' },
    ),
    forbidImport(
      'rxdb-only-in-data-layer',
      { path: '^src/', pathNot: '^src/(data|storage)/' },
      { path: 'node_modules/rxdb/' },
    ),
    forbidImport(
      'no-react-in-logic',
      { path: '^src/(domain|storage|import-export)/' },
      { path: 'node_modules/react(-native)?/' },
    ),
    forbidImport(
      'no-entity-in-design-system',
      { path: '^src/ui/' },
      { path: '^src/domain/(entities/|records|entityTypes)' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
