const source = '^apps/[^/]+/src';
const tests = String.raw`\.test\.tsx?$`;

/** The directories of the server and the app, from the top layer down. */
const layers = [
  'shell',
  'workflows',
  'modules',
  'core',
  'infrastructure|integrations|api|device|i18n|navigation|ui',
];

/** The only files that may use `precompileQuery` or `createBatchQuery`. Do not add to the list. */
const optimisedQueryFiles = [
  'core/accounts/find-actor',
  'infrastructure/database/batch-query',
  'modules/bookings/(create-booking|insert-booking|slots/slots)',
  'modules/forum/(posts|read-posts)',
];

function forbidImports(name, fromPath, to) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: tests }, to };
}

module.exports = {
  forbidden: [
    forbidImports('no-cycles', '.', { circular: true }),
    forbidImports('no-fakes-in-production', String.raw`/src/|^apps/mobile/index\.ts`, {
      path: '^apps/[^/]+/(dev|test)/',
    }),
    ...layers.slice(1).map((layer) =>
      forbidImports('imports-point-down', `${source}/(${layer})/`, {
        path: `${source}/(${layers.slice(0, layers.indexOf(layer)).join('|')})/`,
      }),
    ),
    forbidImports('modules-are-independent', `${source}/modules/([^/]+)/`, {
      path: `${source}/modules/`,
      pathNot: `${source}/modules/$1/`,
    }),
    forbidImports('apps-share-only-the-contract', '^apps/([^/]+)/src/', {
      path: '^apps/',
      pathNot: '^apps/$1/',
    }),
    forbidImports(
      'no-new-optimised-queries',
      `^apps/server/src/(?!(${optimisedQueryFiles.join('|')})[.]ts$)`,
      {
        path: '/(precompile|batch)-query[.]ts$',
        dependencyTypesNot: ['type-only'],
      },
    ),
    forbidImports('contract-is-independent', '^packages/', { path: '^apps/' }),
  ],
  options: {
    tsPreCompilationDeps: true,
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/.*/(dist|android|ios)/' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
