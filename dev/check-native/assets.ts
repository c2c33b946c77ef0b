import { FONT_FAMILIES } from '@/theme/fonts';
import { listFiles, readText } from './step';

// Android's packager drops directories named _*, and unpacks and renames *.gz files.
const ALTERED_ON_ANDROID_PATTERN = /\/_[^/]*\/|\.gz$/;

export function checkAssets(rootDirectory: string): string[] {
  const assetPaths = listFiles(rootDirectory, 'assets');
  const infoPlist = readText(rootDirectory, 'ios/Heartwood/Info.plist');
  const fontPaths = Object.values(FONT_FAMILIES).map(
    family => `assets/fonts/${family}.ttf`,
  );
  return [
    ...fontPaths
      .filter(fontPath => !assetPaths.includes(fontPath))
      .map(fontPath => `${fontPath} does not exist`),
    ...fontPaths
      .filter(fontPath => !infoPlist.includes(`<string>${fontPath}</string>`))
      .map(fontPath => `${fontPath} is not in UIAppFonts of Info.plist`),
    ...assetPaths
      .filter(assetPath => ALTERED_ON_ANDROID_PATTERN.test(assetPath))
      .map(assetPath => `${assetPath} would not keep its name on Android`),
  ];
}
