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

module.exports = api => {
  // Tests run without the compiler: its cache variables break jest.mock factories.
  const isTest = api.env('test');

  return {
    // nativewind/babel includes the worklets plugin, which must run last.
    presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
    plugins: [
      ...(isTest ? [] : ['babel-plugin-react-compiler']),
      ['module-resolver', { alias: { '@': './src' } }],
      // zod uses `export * as`, which the React Native preset leaves as it is.
      '@babel/plugin-transform-export-namespace-from',
      replaceImportMeta,
    ],
  };
};
