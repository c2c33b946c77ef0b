import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useId } from 'react';
import { settings } from '@/db/schema/device';
import type { GedcomFile } from '@/domain/gedcom/gedcom-file';
import type { ImportRequest } from '@/domain/gedcom/plan-import';
import { exportGedcom } from '@/lib/gedcom/export-gedcom';
import {
  importGedcom,
  previewImport,
  type ImportPreview,
} from '@/lib/gedcom/import-gedcom';
import { pickGedcomFile } from '@/lib/gedcom/read-gedcom-file';
import { showNotice } from '@/stores/notices';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

/** The screen shows `error` itself. */
export function usePickGedcomFile(): UseMutationResult<
  GedcomFile | null,
  Error,
  void
> {
  const services = useServices();
  return useMutation({
    mutationFn: () => pickGedcomFile(services),
    onError: () => undefined,
  });
}

/** Runs again when Premium is unlocked. */
export function useImportPreview(
  request: ImportRequest,
): ImportPreview | undefined {
  const visitId = useId();
  return useDatabaseQuery({
    key: ['gedcomPreview', visitId, request.selfId],
    tables: [settings],
    read: connection => previewImport(connection, request),
  }).data;
}

export function useImportGedcom(
  request: ImportRequest,
): UseMutationResult<void, Error, { includesMoments: boolean }> {
  const services = useServices();
  const navigation = useNavigation();
  return useMutation({
    mutationFn: options => importGedcom(services, request, options),
    onSuccess: () => {
      if (navigation.isFocused()) navigation.goBack();
      showNotice('Your family is in the tree');
    },
  });
}

export function useExportGedcom(): () => void {
  const services = useServices();
  const story = useActiveStory();
  return useMutation({
    mutationFn: () => exportGedcom(services, story),
    onSuccess: outcome => {
      if (outcome === 'completed') showNotice('Family tree saved');
    },
  }).mutate;
}
