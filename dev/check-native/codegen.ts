import path from 'node:path';
import { checkAndroidModule, checkIosModule } from './module-conformance';
import {
  MODULE_DIRECTORY,
  readSourceFiles,
  readText,
  runReactNativeCli,
  withTemporaryDirectory,
} from './step';

const IOS_HEADER_PATH =
  'build/generated/ios/ReactCodegen/HeartwoodNativeSpec/HeartwoodNativeSpec.h';
const JAVA_DIRECTORY =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';

/** Runs codegen, and compares each Turbo Module with its generated signatures. */
export function checkCodegen(rootDirectory: string): string[] {
  const files = readSourceFiles(
    rootDirectory,
    [MODULE_DIRECTORY],
    /\.(ts|mm|swift|kt)$/,
  );
  const specs = files.filter(file => /\/Native\w+\.ts$/.test(file.path));

  return withTemporaryDirectory(outputDirectory => {
    runReactNativeCli([
      'codegen',
      `--path=${path.join(rootDirectory, MODULE_DIRECTORY)}`,
      `--outputPath=${outputDirectory}`,
      '--platform=all',
      '--source=library',
    ]);
    const header = readText(outputDirectory, IOS_HEADER_PATH);

    return specs.flatMap(spec => {
      const specName = `${path.basename(spec.path, '.ts')}Spec`;
      const java = readText(
        outputDirectory,
        JAVA_DIRECTORY,
        `${specName}.java`,
      );
      const moduleName = /NAME = "(\w+)"/.exec(java)?.[1] ?? '';
      const results = [
        checkIosModule({ specName, moduleName, header, files }),
        checkAndroidModule({ specName, java, files }),
      ];
      const platformCount = results.filter(result => result !== null).length;
      const requiredCount = spec.text.includes('getEnforcing') ? 2 : 1;
      const problems = results.flatMap(result => result ?? []);
      if (platformCount < requiredCount) {
        problems.push(
          `implemented on ${platformCount} of ${requiredCount} required platforms`,
        );
      }
      return problems.map(problem => `${specName}: ${problem}`);
    });
  });
}
