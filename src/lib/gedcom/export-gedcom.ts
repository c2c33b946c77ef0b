import { buildFamilyGraph } from '@/domain/family/graph';
import { writeGedcom } from '@/domain/gedcom/write-gedcom';
import type { Story } from '@/domain/story';
import type { ExportOutcome } from '@/services/file-exchange';
import type { AppServices } from '../app-services';
import { createWorkDirectory, toFileName } from '../files/export-files';
import { readShareablePeople } from '../shareable-story';

interface GedcomExport {
  outcome: ExportOutcome;
  /** The friends who are only in Private or deleted moments. */
  omittedCount: number;
}

export async function exportGedcom(
  {
    database,
    fileExporter,
    fileSystem,
  }: Pick<AppServices, 'database' | 'fileExporter' | 'fileSystem'>,
  story: Pick<Story, 'id' | 'name'>,
): Promise<GedcomExport> {
  const { people, relations, omittedCount } = await database.read(connection =>
    readShareablePeople(connection, story.id),
  );
  const text = writeGedcom(buildFamilyGraph(people, relations));
  const directory = await createWorkDirectory(fileSystem);
  try {
    const path = `${directory}/${toFileName(story.name, 'ged')}`;
    await fileSystem.writeBytes(path, new TextEncoder().encode(text));
    // Android would add ".txt" to the name of a text/plain file.
    const outcome = await fileExporter.saveFile({
      path,
      mimeType: 'application/octet-stream',
    });
    return { outcome, omittedCount };
  } finally {
    await fileSystem.deletePath(directory);
  }
}
