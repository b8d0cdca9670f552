// Metro turns `import()` into a promise of `require()`. This Babel plugin does the same for Jest, which can't run it.
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`);
    },
  },
});
