import { eq } from 'drizzle-orm';
import type { Moment } from '@/domain/moment';
import type { Narration } from '@/domain/narration';
import type { Photo } from '@/domain/photo';
import type { PhotoImageRecord } from '@/domain/photo-image';
import type { Connection } from '../database';
import { moments, narrations, photoImages, photos } from '../schema/records';
import { TIMELINE_ORDER } from './moments';

type Deletable<Content> = Content & { deletedAt: number | null };

interface StoryContents {
  /** In timeline order. */
  moments: Deletable<Moment>[];
  narrations: Deletable<Narration>[];
  photos: Deletable<Photo>[];
  photoImages: Deletable<PhotoImageRecord>[];
}

/** Includes what is in Recently deleted. */
export async function listStoryContents(
  connection: Connection,
  storyId: string,
): Promise<StoryContents> {
  return {
    moments: await connection
      .select()
      .from(moments)
      .where(eq(moments.storyId, storyId))
      .orderBy(...TIMELINE_ORDER),
    narrations: await connection
      .select()
      .from(narrations)
      .where(eq(narrations.storyId, storyId)),
    photos: await connection
      .select()
      .from(photos)
      .where(eq(photos.storyId, storyId)),
    photoImages: await connection
      .select()
      .from(photoImages)
      .where(eq(photoImages.storyId, storyId)),
  };
}
