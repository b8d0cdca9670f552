const { transformSync } = require('esbuild');

module.exports = {
  process(source) {
    const { code } = transformSync(source, { loader: 'jsx', jsx: 'automatic', format: 'cjs' });
    return { code };
  },
};
