const server = '^apps/server/src';
const tests = String.raw`\.test\.tsx?$`;

function forbidImports(name, fromPath, to) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: tests }, to };
}

module.exports = {
  forbidden: [
    forbidImports('no-cycles', '^(apps|packages)/', { circular: true }),
    forbidImports('no-fakes-in-production', String.raw`/src/|^apps/mobile/index\.ts`, {
      path: '^apps/[^/]+/(dev|test)/',
    }),
    forbidImports('modules-are-independent', `${server}/modules/([^/]+)/`, {
      path: `${server}/(modules|workflows)/`,
      pathNot: `${server}/modules/$1/`,
    }),
    forbidImports('core-is-below-modules', `${server}/core/`, {
      path: `${server}/(modules|workflows)/`,
    }),
    forbidImports('infrastructure-is-lowest', `${server}/(infrastructure|integrations)/`, {
      path: `${server}/(core|modules|workflows)/`,
    }),
    forbidImports('apps-share-only-the-contract', '^apps/([^/]+)/src/', {
      path: '^apps/',
      pathNot: '^apps/$1/',
    }),
    forbidImports('contract-is-independent', '^packages/', { path: '^apps/' }),
    forbidImports('shared-app-code-is-below-features', '^apps/mobile/src/(api|device|ui)/', {
      path: '^apps/mobile/src/features/',
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/.*/(dist|android|ios)/' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
