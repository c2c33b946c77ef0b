import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { checkAssets } from '../../dev/check-native/assets';
import { checkCodegen } from '../../dev/check-native/codegen';
import { listFiles, NATIVE_DIRECTORIES } from '../../dev/check-native/step';
import { checkSwift, checkXml } from '../../dev/check-native/syntax';
import { checkXcodeProject } from '../../dev/check-native/xcode-project';
import { PROJECT_DIRECTORY } from '../../dev/project-directory';
import { createTemporaryDirectory } from '../support/create-test-services';

const INFO_PLIST = 'ios/Heartwood/Info.plist';
const SCENE_DELEGATE = 'ios/Heartwood/SceneDelegate.swift';
const IOS_PICKER = 'modules/heartwood-native/ios/PhotoPicker';
const KOTLIN =
  'modules/heartwood-native/android/src/main/java/app/heartwood/modules';

/** Copies the native projects, so that a test can break them. */
function copyProject() {
  const directory = createTemporaryDirectory();
  for (const name of [...NATIVE_DIRECTORIES, 'assets/fonts']) {
    for (const file of listFiles(PROJECT_DIRECTORY, name)) {
      cpSync(path.join(PROJECT_DIRECTORY, file), path.join(directory, file));
    }
  }
  return directory;
}

function copyProjectWithEdit(file: string, text: string, replacement: string) {
  const directory = copyProject();
  const filePath = path.join(directory, file);
  writeFileSync(
    filePath,
    readFileSync(filePath, 'utf8').replace(text, replacement),
  );
  return directory;
}

describe('syntax steps', () => {
  it.each([
    [
      'an unclosed Swift call',
      checkSwift,
      SCENE_DELEGATE,
      '(in: windowScene)',
      '(in: windowScene',
    ],
    ['an unclosed XML element', checkXml, INFO_PLIST, '</array>', ''],
    ['a plist key without a value', checkXml, INFO_PLIST, '<true/>', ''],
  ])('report %s', (_, check, file, text, replacement) => {
    const directory = copyProjectWithEdit(file, text, replacement);

    expect(check(directory)).toContainEqual(expect.stringContaining(file));
  });
});

describe('checkXcodeProject', () => {
  it('reports a referenced file that does not exist', () => {
    const directory = copyProject();
    rmSync(path.join(directory, SCENE_DELEGATE));

    expect(checkXcodeProject(directory)).toEqual([
      `${SCENE_DELEGATE} is referenced but does not exist`,
    ]);
  });

  it('reports a Swift file that no target compiles', () => {
    const directory = copyProject();
    writeFileSync(path.join(directory, 'ios/Heartwood/Extra.swift'), '');

    expect(checkXcodeProject(directory)).toEqual([
      'ios/Heartwood/Extra.swift is not compiled by any target',
    ]);
  });

  it('accepts a new Swift file in the synchronized Intents group', () => {
    const directory = copyProject();
    writeFileSync(
      path.join(directory, 'ios/Heartwood/Intents/Extra.swift'),
      '',
    );

    expect(checkXcodeProject(directory)).toEqual([]);
  });
});

describe('checkAssets', () => {
  it('reports a theme font that iOS does not register', () => {
    const directory = copyProjectWithEdit(INFO_PLIST, 'Inter-Medium', 'Inter');

    expect(checkAssets(directory)).toEqual([
      expect.stringContaining('Inter-Medium.ttf'),
    ]);
  });
});

describe('checkCodegen', () => {
  it.each([
    [
      'a shim with another parameter type',
      `${IOS_PICKER}/HeartwoodPhotoPicker.mm`,
      '(double)',
      '(int)',
      'lacks (void)pickPhotos:(double)',
    ],
    [
      'a Swift method with another selector',
      `${IOS_PICKER}/PhotoPickerModule.swift`,
      'outputPath:',
      'path:',
      'copyPhoto:outputPath:resolve:reject:',
    ],
    [
      'a Kotlin method with another parameter type',
      `${KOTLIN}/PhotoPickerModule.kt`,
      'maxCount: Double',
      'maxCount: Int',
      'lacks pickPhotos(Double, Promise)',
    ],
    [
      'a module that the Android package omits',
      `${KOTLIN}/HeartwoodPackage.kt`,
      'NativePhotoPickerSpec.NAME',
      '""',
      'does not list the module',
    ],
  ])('reports %s', (_, file, text, replacement, expectedProblem) => {
    const directory = copyProjectWithEdit(file, text, replacement);

    expect(checkCodegen(directory)).toContainEqual(
      expect.stringContaining(expectedProblem),
    );
  });
});
