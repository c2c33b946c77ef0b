import type { PartialDate } from '@/domain/dates';
import { readGedcomFile } from '@/lib/gedcom/read-gedcom-file';
import type { NodeDevice } from '../node/node-device';

export async function inspectGedcom(
  device: NodeDevice,
  path: string,
): Promise<unknown> {
  const { people, relations, warnings } = await readGedcomFile(device, path);
  const getDate = (value: PartialDate | null): string | null =>
    value?.date ?? null;
  return {
    people: people.map(({ id, name, birth, death }) => ({
      id,
      name,
      birthDate: getDate(birth),
      deathDate: getDate(death),
    })),
    relations,
    warnings: warnings.map(({ userMessage }) => userMessage),
  };
}
