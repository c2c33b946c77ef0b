import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { settings } from '@/db/schema/device';
import { people } from '@/db/schema/records';
import type { ImportRequest } from '@/domain/gedcom/plan/import-request';
import { formatCount } from '@/domain/text';
import { exportGedcom } from '@/lib/gedcom/export-gedcom';
import { importGedcom } from '@/lib/gedcom/import-gedcom';
import {
  findLastImport,
  undoLastImport,
  type LastImport,
} from '@/lib/gedcom/undo-import';
import { showNotice } from '@/stores/notices';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export function useImportGedcom(
  request: ImportRequest,
): UseMutationResult<void, Error, void> {
  const services = useServices();
  const navigation = useNavigation();
  const { mutate: undoImport } = useUndoImport(request.storyId);
  return useMutation({
    mutationFn: () => importGedcom(services, request),
    onSuccess: () => {
      if (navigation.isFocused()) navigation.goBack();
      showNotice('The family is in the tree', {
        label: 'Undo',
        onPress: () => undoImport(),
      });
    },
  });
}

export function useLastImport(): LastImport | null | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['lastGedcomImport', storyId],
    tables: [settings, people],
    read: connection => findLastImport(connection, storyId),
  }).data;
}

export function useUndoImport(
  storyId: string,
): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: () => undoLastImport(services, storyId),
    onSuccess: () => showNotice('The import is undone'),
  });
}

export function useExportGedcom(): () => void {
  const services = useServices();
  const story = useActiveStory();
  return useMutation({
    mutationFn: () => exportGedcom(services, story),
    onSuccess: ({ outcome, omittedCount }) => {
      if (outcome !== 'completed') return;
      showNotice(
        omittedCount === 0
          ? 'Family tree saved'
          : `Family tree saved, without ${formatCount(omittedCount, 'friend who is', 'friends who are')} only in Private or deleted moments`,
      );
    },
  }).mutate;
}
