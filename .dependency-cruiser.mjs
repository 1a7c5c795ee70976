const TEST_PATH = '\\.(perf-)?test\\.tsx?$|/testing/';

function forbidImports(name, fromPath, to) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: TEST_PATH }, to };
}

export default {
  forbidden: [
    forbidImports('no-runtime-cycle', '^', {
      circular: true,
      viaOnly: { dependencyTypesNot: ['type-only'] },
    }),
    forbidImports('product-imports-no-dev-code', '^(contracts|functions|mobile|console)/', {
      path: '^(dev|e2e)/',
    }),
    forbidImports('workspaces-share-only-contracts', '^(contracts|functions|mobile|console)/', {
      path: '^(functions|mobile|console)/',
      pathNot: '^$1/',
    }),
    forbidImports('assistant-cannot-move-money-or-change-cards', '^functions/src/assistant/', {
      path: '^functions/src/(payments|ledger|points|cards|disputes|support|api/handlers|api/dispatch)',
    }),
    forbidImports('queries-import-no-screens', '^mobile/src/queries/', {
      path: '^mobile/src/(screens|components)/',
    }),
    forbidImports('services-import-no-queries', '^mobile/src/services/', {
      path: '^mobile/src/(screens|components|queries)/',
    }),
    forbidImports('platform-imports-no-services', '^mobile/src/platform/', {
      path: '^mobile/src/(screens|components|queries|services)/',
    }),
    forbidImports('only-entry-points-import-adapters', '^mobile/src/(?!platform/adapters/)', {
      path: '^mobile/src/platform/adapters/',
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
