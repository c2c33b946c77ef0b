import { PROJECT_DIRECTORY } from '../project-directory';
import { checkAssets } from './assets';
import { checkAutolinking } from './autolinking';
import { checkBundles } from './bundles';
import { checkCodegen } from './codegen';
import { checkRun } from './run';
import type { Step } from './step';
import { checkKotlin, checkSwift, checkXml } from './syntax';
import { checkXcodeProject } from './xcode-project';

const STEPS = new Map<string, Step>([
  ['swift', checkSwift],
  ['kotlin', checkKotlin],
  ['xml', checkXml],
  ['xcode', checkXcodeProject],
  ['assets', checkAssets],
  ['codegen', checkCodegen],
  ['autolinking', checkAutolinking],
  ['bundles', checkBundles],
  ['run', checkRun],
]);

function runStep(name: string): string[] {
  const step = STEPS.get(name);
  if (!step) return [`step must be one of ${[...STEPS.keys()].join(', ')}`];
  try {
    return step(PROJECT_DIRECTORY);
  } catch (error) {
    return [String(error)];
  }
}

const requestedNames = process.argv.slice(2);
for (const name of requestedNames.length > 0 ? requestedNames : STEPS.keys()) {
  const problems = runStep(name);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) console.log(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
