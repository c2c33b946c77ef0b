import { UserFacingError } from '@/domain/errors';
import type { GedcomFile } from '@/domain/gedcom/gedcom-file';
import { GedcomReader } from '@/domain/gedcom/read-gedcom';
import type { FileSystem } from '@/services/file-system';
import type { AppServices } from '../app-services';
import {
  throwIfCancelled,
  yieldToEventLoop,
  type TaskOptions,
} from '../cancellation';
import { createWorkDirectory } from '../files/export-files';
import {
  buildCharacterSetQuestion,
  SampleCollector,
  type CharacterSetQuestion,
} from './character-set-question';
import {
  createLineDecoder,
  HEADER_LENGTH,
  readDeclaration,
} from './decode-gedcom';
import { unpackGedcom } from './unpack-gedcom';

type ReadServices = Pick<AppServices, 'archiver' | 'fileSystem'>;

interface ReadGedcomOptions extends TaskOptions {
  /** Resolves to the `encoding` of one of the question's options. */
  chooseEncoding: (question: CharacterSetQuestion) => Promise<string>;
}

interface Source {
  fileSystem: FileSystem;
  path: string;
  size: number;
}

/** Small enough that one block does not stall the UI. */
const BLOCK_SIZE = 128 * 1024;

/** Reads a GEDCOM file, a GEDZIP or a zipped export. */
export async function readGedcomFile(
  services: ReadServices,
  path: string,
  options: ReadGedcomOptions,
): Promise<GedcomFile> {
  const { fileSystem } = services;
  const directory = await createWorkDirectory(fileSystem);
  try {
    const source = await unpackGedcom(services, path, directory);
    return await readSource({ fileSystem, ...source }, options);
  } finally {
    await fileSystem.deletePath(directory);
  }
}

/** Returns null when the user cancels the picker. */
export async function pickGedcomFile(
  services: ReadServices & Pick<AppServices, 'filePicker'>,
  options: ReadGedcomOptions,
): Promise<GedcomFile | null> {
  const picked = await services.filePicker.pickFile('any');
  if (!picked) return null;
  try {
    return requirePeople(await readGedcomFile(services, picked.path, options));
  } finally {
    await services.fileSystem.deletePath(picked.path);
  }
}

export function requirePeople(file: GedcomFile): GedcomFile {
  if (file.people.some(({ isPlaceholder }) => !isPlaceholder)) return file;
  throw new UserFacingError(
    'the file has no INDI record',
    'There are no people in this file.',
  );
}

async function readSource(
  source: Source,
  options: ReadGedcomOptions,
): Promise<GedcomFile> {
  const declaration = readDeclaration(
    await source.fileSystem.readRange(source.path, 0, HEADER_LENGTH),
  );
  if (declaration.hasSignature || declaration.encoding === 'utf-8') {
    const file = await parseSource(source, declaration.encoding, options);
    if (declaration.hasSignature || !hasUndecodedLetters(file)) return file;
  }
  const question = buildCharacterSetQuestion(
    declaration,
    await collectSamples(source, options),
  );
  const encoding = question
    ? await options.chooseEncoding(question)
    : declaration.encoding;
  return parseSource(source, encoding, options);
}

function hasUndecodedLetters({ people }: GedcomFile): boolean {
  return people.some(({ name, birthPlace, note }) =>
    [name, birthPlace, note].some(text => text?.includes('\uFFFD')),
  );
}

async function parseSource(
  source: Source,
  encoding: string,
  options: TaskOptions,
): Promise<GedcomFile> {
  const reader = new GedcomReader();
  await readLines(source, encoding, options, lines => reader.write(lines));
  return reader.end();
}

async function collectSamples(
  source: Source,
  options: TaskOptions,
): Promise<Uint8Array[]> {
  const collector = new SampleCollector();
  await readLines(source, 'latin1', options, lines => collector.write(lines));
  return collector.end();
}

/** Calls `onLines` with the whole lines of each block, so the file is never in memory at once. */
async function readLines(
  { fileSystem, path, size }: Source,
  encoding: string,
  { signal, onProgress }: TaskOptions,
  onLines: (lines: string) => void,
): Promise<void> {
  const decoder = createLineDecoder(encoding);
  for (let offset = 0; offset < size; offset += BLOCK_SIZE) {
    throwIfCancelled(signal);
    onLines(
      decoder.write(await fileSystem.readRange(path, offset, BLOCK_SIZE)),
    );
    onProgress(Math.min(1, (offset + BLOCK_SIZE) / size));
    await yieldToEventLoop();
  }
  onLines(decoder.end());
}
