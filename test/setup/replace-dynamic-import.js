/** A Babel plugin. Jest runs CommonJS modules, in which `import()` throws without a Node flag. */
module.exports = function replaceDynamicImport({ template }) {
  return {
    visitor: {
      Import({ parentPath: call }) {
        const [specifier] = call.node.arguments;
        call.replaceWith(
          template.expression
            .ast`Promise.resolve().then(() => require(${specifier}))`,
        );
      },
    },
  };
};
