/** Hermes rejects `import.meta`. pdfkit reads it only for PDF/A, which the app does not write. */
function replaceImportMeta({ types }) {
  return {
    visitor: {
      MetaProperty(path) {
        if (path.node.meta.name === 'import') {
          path.replaceWith(types.objectExpression([]));
        }
      },
    },
  };
}

function isCompiledSource(filePath) {
  return (
    !filePath.includes('node_modules') &&
    !filePath.startsWith(`${__dirname}/test/`)
  );
}

module.exports = api => {
  // In tests, as with Metro's inline requires, a module is evaluated at its first use.
  const presetOptions = api.env('test')
    ? { lazyImportExportTransform: () => true }
    : {};

  return {
    // nativewind/babel includes the worklets plugin, which must run last.
    presets: [
      ['module:@react-native/babel-preset', presetOptions],
      'nativewind/babel',
    ],
    plugins: [
      // The compiler's cache variables would break the jest.mock factories in test/.
      ['babel-plugin-react-compiler', { sources: isCompiledSource }],
      ['module-resolver', { alias: { '@': './src' } }],
      // zod uses `export * as`, which the React Native preset leaves as it is.
      '@babel/plugin-transform-export-namespace-from',
      replaceImportMeta,
    ],
  };
};
