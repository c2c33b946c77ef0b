import { MIN_INTERIOR_PAGE_COUNT } from '@/domain/print-shop';
import type { TaskOptions } from '../cancellation';
import { splitTask } from '../progress';
import {
  makeStorybook,
  type MakeServices,
  type Storybook,
} from './make-storybook';
import type { BookRequest } from './read-book-content';
import { reviewStorybook, type StorybookReview } from './review-storybook';

export interface StorybookJob {
  request: BookRequest;
  /** `reviewThenMake` stops at a review that has a finding. */
  mode: 'reviewThenMake' | 'review' | 'make';
}

export type StorybookOutcome =
  { kind: 'review'; review: StorybookReview } | ({ kind: 'book' } & Storybook);

export async function runStorybookJob(
  services: MakeServices,
  { request, mode }: StorybookJob,
  task: TaskOptions,
): Promise<StorybookOutcome> {
  const phases = splitTask(task, {
    review: mode === 'make' ? 0 : 1,
    make: mode === 'review' ? 0 : 4,
  });
  if (mode !== 'make') {
    const review = await reviewStorybook(services, request, phases.review);
    if (mode === 'review' || hasFindings(review, request))
      return { kind: 'review', review };
  }
  return {
    kind: 'book',
    ...(await makeStorybook(services, request, phases.make)),
  };
}

export function hasFindings(
  { omissions, softPhotos, pageCounts }: StorybookReview,
  { options }: BookRequest,
): boolean {
  const hasBindingFinding =
    options.quality === 'printShop' &&
    (pageCounts.length > 1 ||
      Math.min(...pageCounts) < MIN_INTERIOR_PAGE_COUNT);
  return omissions !== null || softPhotos.length > 0 || hasBindingFinding;
}
