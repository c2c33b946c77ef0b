const PDF_PACKAGES =
  /(^|node_modules\/)(pdfkit|fontkit|linebreak|png-js|unicode-\w+)(\/|$)/;

/** Resolves pdfkit and its dependencies as Metro does: to their browser builds. */
module.exports = (request, options) => {
  const isPdfPackage =
    PDF_PACKAGES.test(request) || PDF_PACKAGES.test(options.basedir);
  return options.defaultResolver(
    request,
    isPdfPackage
      ? { ...options, conditions: ['require', 'react-native', 'default'] }
      : options,
  );
};
