import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { z } from 'zod';
import { listFiles, readText } from './step';

const PROJECT_PATH = 'ios/Heartwood.xcodeproj/project.pbxproj';
const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;
const SYNCHRONIZED_GROUP = 'PBXFileSystemSynchronizedRootGroup';

const projectSchema = z.object({
  objects: z.record(
    z.string(),
    z.object({
      isa: z.string(),
      path: z.string().optional(),
      sourceTree: z.string().optional(),
      children: z.array(z.string()).default([]),
      files: z.array(z.string()).default([]),
      fileRef: z.string().optional(),
      mainGroup: z.string().optional(),
    }),
  ),
});

type ProjectObjects = z.infer<typeof projectSchema>['objects'];

export function checkXcodeProject(rootDirectory: string): string[] {
  const text = readText(rootDirectory, PROJECT_PATH);
  const { objects } = projectSchema.parse(parse(text));
  const pathsById = new Map(
    Object.values(objects).flatMap(({ mainGroup }) =>
      mainGroup ? resolvePaths(objects, mainGroup, 'ios') : [],
    ),
  );
  const compiledPaths = listCompiledIds(objects).map(id => pathsById.get(id));

  return [
    ...[...new Set(text.match(OBJECT_ID_PATTERN))]
      .filter(id => !(id in objects))
      .map(id => `object ${id} is referenced but not defined`),
    ...[...pathsById.values()]
      // `pod install` creates ios/Pods.
      .filter(filePath => !filePath.startsWith('ios/Pods'))
      .filter(filePath => !existsSync(path.join(rootDirectory, filePath)))
      .map(filePath => `${filePath} is referenced but does not exist`),
    ...listFiles(rootDirectory, 'ios')
      .filter(filePath => filePath.endsWith('.swift'))
      .filter(filePath => !compiledPaths.some(p => isWithin(filePath, p)))
      .map(filePath => `${filePath} is not compiled by any target`),
  ];
}

/** Returns the id and path of a group and of each source-tree item below it. */
function resolvePaths(
  objects: ProjectObjects,
  id: string,
  parentPath: string,
): [string, string][] {
  const object = objects[id];
  if (object?.sourceTree !== '<group>') return [];
  const objectPath = path.posix.join(parentPath, object.path ?? '');
  return [
    [id, objectPath],
    ...object.children.flatMap(childId =>
      resolvePaths(objects, childId, objectPath),
    ),
  ];
}

function listCompiledIds(objects: ProjectObjects): string[] {
  return Object.entries(objects).flatMap(([id, { isa, files }]) => {
    if (isa === SYNCHRONIZED_GROUP) return [id];
    if (isa !== 'PBXSourcesBuildPhase') return [];
    return files.flatMap(buildFileId => objects[buildFileId]?.fileRef ?? []);
  });
}

function isWithin(filePath: string, ancestorPath?: string): boolean {
  return (
    ancestorPath !== undefined && `${filePath}/`.startsWith(`${ancestorPath}/`)
  );
}
