const UNIT_TEST = '\\.test\\.tsx?$';

const forbidImport = (name, from, to) => ({ name, severity: 'error', from, to });

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    forbidImport(
      'no-runtime-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }
    ),
    forbidImport('domain-is-independent', { path: '^domain/' }, { path: '^(src|server)/' }),
    forbidImport('app-excludes-server', { path: '^(src/|index\\.ts)' }, { path: '^server/' }),
    forbidImport('server-excludes-app', { path: '^server/' }, { path: '^src/' }),
    forbidImport(
      'product-excludes-tooling',
      { path: '^(src/|server/|domain/|index\\.ts)', pathNot: UNIT_TEST },
      { path: '^(dev|test|bench|scripts)/' }
    ),
    forbidImport(
      'screens-use-hooks-for-io',
      { path: '^src/(screens|components)/', pathNot: UNIT_TEST },
      {
        path: [
          '^src/(api|storage)/',
          'node_modules/(axios|expo-sqlite|expo-secure-store|@react-native-async-storage)/',
        ],
        pathNot: '^src/api/errors',
        dependencyTypesNot: ['type-only'],
      }
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(dist|\\.expo)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
