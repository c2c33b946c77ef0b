import { useState } from 'react';
import type { GedcomFile } from '@/domain/gedcom/gedcom-file';
import { CancelledError } from '@/lib/cancellation';
import type { CharacterSetQuestion } from '@/lib/gedcom/character-set-question';
import { pickGedcomFile } from '@/lib/gedcom/read-gedcom-file';
import { useServices } from '../use-services';
import { useTask, type Task } from '../use-task';

interface OpenQuestion extends CharacterSetQuestion {
  chooseEncoding: (encoding: string) => void;
}

/** Picks and reads a file. Reading pauses while `question` is open. */
export function useGedcomFile(): {
  task: Task<void, GedcomFile | null>;
  question: OpenQuestion | null;
} {
  const services = useServices();
  const [question, setQuestion] = useState<OpenQuestion | null>(null);

  function askQuestion(
    asked: CharacterSetQuestion,
    signal: AbortSignal,
  ): Promise<string> {
    return new Promise<string>((resolve, reject) => {
      const cancel = (): void => reject(new CancelledError());
      if (signal.aborted) cancel();
      signal.addEventListener('abort', cancel);
      setQuestion({ ...asked, chooseEncoding: resolve });
    }).finally(() => setQuestion(null));
  }

  const task: Task<void, GedcomFile | null> = useTask((_input, options) =>
    pickGedcomFile(services, {
      ...options,
      chooseEncoding: asked => askQuestion(asked, options.signal),
    }),
  );
  return { task, question };
}
