const shipped = '^(core/src|server/src|mobile/src|mobile/index\\.js)';
const tests = '\\.test\\.tsx?$';

/** One rule: shipped code matching `from` may not import `to`. Test files beside it may. */
function forbid(name, { from, except = [], to }) {
  return { name, severity: 'error', from: { path: from, pathNot: [tests, ...except] }, to };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    // An import that ends in ?url is Vite's own, and the preview's smoke test loads it.
    { name: 'every-import-resolves', severity: 'error', from: {}, to: { couldNotResolve: true, pathNot: '\\?url$' } },
    forbid('shipped-code-has-no-stand-ins', { from: shipped, to: { path: '^(dev|test|bench|mobile/test)/' } }),
    forbid('server-never-imports-mobile', { from: '^server/', to: { path: '^mobile/' } }),
    forbid('mobile-never-imports-server', { from: '^mobile/(src|index)', to: { path: '^server/' } }),
    forbid('core-stands-alone', { from: '^core/', to: { path: '^(server/|mobile/|node_modules/(@types/)?react)' } }),
    forbid('phones-have-no-node', { from: '^(core|mobile)/src/', to: { dependencyTypes: ['core'] } }),
    forbid('only-entry-points-import-adapters', {
      from: '^server/src/',
      except: ['^server/src/(main\\.ts|operator\\.ts|adapters/)'],
      to: { path: '^server/src/adapters/' },
    }),
    forbid('only-index-imports-native', {
      from: '^mobile/src/',
      except: ['^mobile/src/native/'],
      to: { path: '^mobile/src/native/' },
    }),
    forbid('foundations-never-import-a-feature', {
      from: '^(server/src/(ledger|events|db)|mobile/src/(ui|api))/',
      to: { path: '/src/features/' },
    }),
    forbid('payments-calls-these-never-the-reverse', {
      from: '^server/src/features/(qr[^/]*|sales|invoices)/',
      to: { path: '^server/src/features/payments/' },
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^mobile/(android|ios|vendor)/|^server/dist/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};
