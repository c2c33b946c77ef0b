import { hashText } from '../gedcom/plan/import-keys';
import type { Moment } from '../moment';
import type { Narration } from '../narration';
import { getOriginId, getTextOriginId } from './origins';

/** A moment's own text, or one of its narrations. A received one is stored as a narration. */
export interface Memory extends Pick<
  Narration,
  'id' | 'narratorName' | 'text' | 'recording' | 'sourceTextHash'
> {
  originId: string;
}

type MomentText = Pick<Moment, 'id' | 'sourceId' | 'createdAt' | 'text'>;

/** The moment's own text comes first, even when it is empty. */
export function listMemories(
  moment: MomentText,
  narrations: Omit<Narration, 'storyId'>[],
): Memory[] {
  return [
    {
      id: moment.id,
      originId: getTextOriginId(moment),
      narratorName: null,
      text: moment.text,
      recording: null,
      sourceTextHash: null,
    },
    ...narrations.map(narration => ({
      ...narration,
      originId: getOriginId(narration),
    })),
  ];
}

/** The hash of the words as their author sent them, whatever a receiver has corrected since. */
export function getSentTextHash({ text, sourceTextHash }: Memory): number {
  return sourceTextHash ?? hashText(text.trim());
}

/** Reduces each of `memories` to the words and the recording that `storedMemories` lack. */
export function selectNewMemories(
  memories: Memory[],
  storedMemories: Memory[],
): Memory[] {
  return memories.flatMap(memory => {
    if (storedMemories.some(stored => isOriginalOf(stored, memory))) return [];
    const hasNewText =
      memory.text.trim() !== '' &&
      !storedMemories.some(stored => hasSameText(stored, memory));
    const hasNewRecording =
      memory.recording !== null &&
      !storedMemories.some(stored => hasSameRecording(stored, memory));
    if (!hasNewText && !hasNewRecording) return [];
    return {
      ...memory,
      text: hasNewText ? memory.text : '',
      recording: hasNewRecording ? memory.recording : null,
    };
  });
}

/** True for the user's own words coming back, however either side has edited them. */
function isOriginalOf(stored: Memory, memory: Memory): boolean {
  return (
    stored.originId === memory.originId &&
    stored.sourceTextHash === null &&
    (memory.sourceTextHash !== null || memory.id === stored.id)
  );
}

function hasSameText(stored: Memory, memory: Memory): boolean {
  return (
    stored.text.trim() === memory.text.trim() ||
    (stored.originId === memory.originId &&
      getSentTextHash(stored) === getSentTextHash(memory))
  );
}

/** The checksum is not compared: sending removes the file's metadata, which changes it. */
function hasSameRecording(stored: Memory, memory: Memory): boolean {
  return (
    stored.originId === memory.originId &&
    stored.recording?.durationMs === memory.recording?.durationMs
  );
}
