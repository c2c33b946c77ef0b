import type { PartialDate } from '@/domain/dates';
import type { GedcomFile } from '@/domain/gedcom/gedcom-file';
import { readGedcomFile } from '@/lib/gedcom/read-gedcom-file';
import type { NodeDevice } from '../node/node-device';
import { TASK_OPTIONS } from './run-command';

export async function inspectGedcom(
  device: NodeDevice,
  path: string,
): Promise<unknown> {
  const questions: string[] = [];
  const { people, relations, warnings } = await readWithDefaults(
    device,
    path,
    question => questions.push(question),
  );
  const getDate = (value: PartialDate | null): string | null =>
    value?.date ?? null;
  return {
    people: people.map(({ id, name, birth, death }) => ({
      id,
      name,
      birthDate: getDate(birth),
      deathDate: getDate(death),
    })),
    relations: relations.map(({ qualifier, ...link }) =>
      qualifier ? { ...link, qualifier } : link,
    ),
    warnings: [...questions, ...warnings.map(({ userMessage }) => userMessage)],
  };
}

/** Answers the character set question with its first option, and reports it to `onQuestion`. */
export function readWithDefaults(
  device: Pick<NodeDevice, 'archiver' | 'fileSystem'>,
  path: string,
  onQuestion: (text: string) => void,
): Promise<GedcomFile> {
  return readGedcomFile(device, path, {
    ...TASK_OPTIONS,
    chooseEncoding: ({ reason, options }) => {
      const spellings = options
        .slice(0, 3)
        .map(({ label, samples }) => `${samples.join(', ')} in ${label}`);
      onQuestion(
        `${reason} The app asks for the character set; the first is used here: ${spellings.join('; ')}.`,
      );
      return Promise.resolve(options[0]?.encoding ?? 'utf-8');
    },
  });
}
