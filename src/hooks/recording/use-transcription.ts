import { useQuery } from '@tanstack/react-query';
import { sortBy, union } from 'es-toolkit';
import { formatLanguage } from '@/domain/recording/languages';
import { resolveLanguage } from '@/lib/recording/transcribe';
import {
  deleteJob,
  requestTranscription,
  setSpokenLanguage,
  SPOKEN_LANGUAGE,
  TRANSCRIPTION_JOBS,
  type TranscriptionJob,
} from '@/lib/recording/transcription-jobs';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useSetting } from '../use-setting';

interface SpokenLanguage {
  /** Null when the phone cannot transcribe the preferred language. */
  language: string | null;
  /** Empty while loading, and on a phone that cannot transcribe. */
  choices: string[];
  chooseLanguage: (language: string) => void;
}

export function useSpokenLanguage(): SpokenLanguage {
  const { database, speechTranscriber } = useServices();
  const chosenLanguage = useSetting(SPOKEN_LANGUAGE) ?? null;
  const { data: languages = { installed: [], downloadable: [] } } = useQuery({
    queryKey: ['speechLanguages'],
    queryFn: () => speechTranscriber.listLanguages(),
    // A failing recogniser must not fail the recorder's screen. Its job reports the failure.
    throwOnError: false,
  });
  const { mutate } = useMutation({
    mutationFn: (language: string) =>
      database.write(transaction => setSpokenLanguage(transaction, language)),
  });
  const tags = union(languages.installed, languages.downloadable);
  return {
    language: resolveLanguage(chosenLanguage, languages),
    choices: sortBy(
      tags.map(tag => ({ tag, name: formatLanguage(tag) })),
      ['name'],
    ).map(({ tag }) => tag),
    chooseLanguage: mutate,
  };
}

interface Transcription {
  job: TranscriptionJob | undefined;
  queueJob: () => void;
  dismissJob: () => void;
}

export function useTranscription(narrationId: string): Transcription {
  const { database } = useServices();
  const jobs = useSetting(TRANSCRIPTION_JOBS);
  const queue = useMutation({
    mutationFn: () =>
      database.write(transaction =>
        requestTranscription(transaction, narrationId),
      ),
  });
  const dismiss = useMutation({
    mutationFn: () =>
      database.write(transaction => deleteJob(transaction, narrationId)),
  });
  return {
    job: jobs?.find(job => job.narrationId === narrationId),
    queueJob: () => queue.mutate(),
    dismissJob: () => dismiss.mutate(),
  };
}
