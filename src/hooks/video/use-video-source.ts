import { MOMENT_DETAILS_TABLES } from '@/db/repositories/moments';
import { settings } from '@/db/schema/device';
import { narrations } from '@/db/schema/records';
import {
  readVideoSource,
  type VideoRefusal,
  type VideoSource,
  type VideoSubject,
} from '@/lib/video/video-source';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

/** Returns undefined while loading. */
export function useVideoSource(
  subject: VideoSubject,
): VideoSource | VideoRefusal | undefined {
  const { fileSystem } = useServices();
  return useDatabaseQuery({
    key: ['videoSource', subject],
    tables: [...MOMENT_DETAILS_TABLES, narrations, settings],
    read: connection => readVideoSource({ connection, fileSystem }, subject),
  }).data;
}
