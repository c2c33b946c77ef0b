const PDF_PACKAGES =
  /(^|node_modules\/)(pdfkit|fontkit|linebreak|png-js|unicode-\w+)(\/|$)/;
const NATIVE_PACKAGES =
  /(^|node_modules\/)(@op-engineering|@react-native-async-storage)\//;

/**
 * Resolves as Metro does where Node would differ: pdfkit and its dependencies to their
 * browser builds, and two native libraries to their phone builds.
 */
module.exports = (request, options) => {
  const isInPackages = pattern =>
    pattern.test(request) || pattern.test(options.basedir);
  if (!isInPackages(PDF_PACKAGES) && !isInPackages(NATIVE_PACKAGES)) {
    return options.defaultResolver(request, options);
  }
  return options.defaultResolver(request, {
    ...options,
    conditions: ['require', 'react-native', 'default'],
    extensions: ['.native.js', ...options.extensions],
  });
};
