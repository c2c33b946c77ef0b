import type { SourceFile } from './step';

const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

/** Returns null when no shim adopts the spec's protocol. */
export function checkIosModule(module: {
  specName: string;
  moduleName: string;
  header: string;
  files: SourceFile[];
}): string[] | null {
  const { specName, moduleName, header, files } = module;
  const shim = findFile(files, '.mm', `<${specName}>`);
  if (!shim) return null;

  const protocol = new RegExp(`@protocol ${specName} [^]*?@end`).exec(header);
  const shimSignatures = listObjectiveCSignatures(shim.text);
  const swiftSelectors = files
    .filter(file => file.path.endsWith('.swift'))
    .flatMap(file => listSwiftSelectors(file.text));
  const isExported =
    shim.text.includes('RCT_EXPORT_MODULE()') &&
    new RegExp(`@implementation ${moduleName}\\b`).test(shim.text);

  return [
    ...(isExported ? [] : [`${shim.path} does not export ${moduleName}`]),
    ...listObjectiveCSignatures(protocol?.[0] ?? '').flatMap(signature => {
      const selector = signature.replace(/\(.*?\)/g, '');
      if (!shimSignatures.includes(signature)) {
        return [`${shim.path} lacks ${signature}`];
      }
      return swiftSelectors.includes(selector)
        ? []
        : [`no @objc Swift method has the selector ${selector}`];
    }),
  ];
}

/** Returns null when no Kotlin class extends the spec's class. */
export function checkAndroidModule(module: {
  specName: string;
  java: string;
  files: SourceFile[];
}): string[] | null {
  const { specName, java, files } = module;
  const source = findFile(files, '.kt', `: ${specName}(`);
  if (!source) return null;

  const kotlinSignatures = listKotlinSignatures(source.text);
  const isListed = findFile(files, 'HeartwoodPackage.kt', `${specName}.NAME`);
  return [
    ...(isListed ? [] : ['HeartwoodPackage.kt does not list the module']),
    ...listJavaSignatures(java)
      .filter(signature => !kotlinSignatures.includes(signature))
      .map(signature => `${source.path} lacks ${signature}`),
  ];
}

function findFile(
  files: SourceFile[],
  pathSuffix: string,
  text: string,
): SourceFile | undefined {
  return files.find(
    file => file.path.endsWith(pathSuffix) && file.text.includes(text),
  );
}

/** Returns signatures without parameter names: `(void)copy:(NSString*)count:(double)`. */
function listObjectiveCSignatures(source: string): string[] {
  return [...source.matchAll(/^- (\([^;{]+)/gm)].map(([, declaration = '']) =>
    declaration.replace(/(:\([^)]*\))\w+/g, '$1').replace(/\s/g, ''),
  );
}

/** Returns selectors such as `copy:count:`, for methods whose first parameter has no label. */
function listSwiftSelectors(source: string): string[] {
  const methods = source.matchAll(/@objc[\w\s@]* func (\w+)\(([^{]*)/g);
  return [...methods].map(([, name = '', parameters = '']) => {
    const labels = [...parameters.matchAll(/(?:^|,)\s*(\w+)(?: \w+)?:/g)];
    return (
      name +
      labels.map(([, label = '']) => `${label.replace(/^_$/, '')}:`).join('')
    );
  });
}

/** Returns the abstract methods with Kotlin's types: `copy(String, Double)`. */
function listJavaSignatures(source: string): string[] {
  const methods = source.matchAll(/abstract [^(;{]* (\w+)\((.*)\);/g);
  return [...methods].map(([, name = '', parameters = '']) => {
    const types = [...parameters.matchAll(/(\w+) \w+(?:,|$)/g)].map(
      ([, type = '']) => KOTLIN_TYPES[type] ?? type,
    );
    return `${name}(${types.join(', ')})`;
  });
}

function listKotlinSignatures(source: string): string[] {
  const methods = source.matchAll(/override fun (\w+)\(([^)]*)\)/g);
  return [...methods].map(([, name = '', parameters = '']) => {
    const types = [...parameters.matchAll(/: (\w+)/g)].map(([, type]) => type);
    return `${name}(${types.join(', ')})`;
  });
}
