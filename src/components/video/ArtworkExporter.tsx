import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { FRAME_SIZES } from '@/domain/video/video-format';
import { useServices } from '@/hooks/use-services';
import type { ArtworkJob } from '@/hooks/video/use-make-video';
import { CancelledError } from '@/lib/cancellation';
import type { SvgExporter } from '@/services/exportable-svg';
import { SlideArtwork } from './SlideArtwork';

const DISPLAY_WIDTH = 64;

/** Android exports only a view that it has drawn, so this one is on the screen, and the caller covers it. */
export function ArtworkExporter({ job }: { job: ArtworkJob }): ReactNode {
  const { ExportableSvg } = useServices();
  const exporterRef = useRef<SvgExporter>(null);

  useEffect(() => {
    // An effect can run before the native view is mounted.
    const frameId = requestAnimationFrame(() => {
      exporterRef.current?.writePng(job.path).then(job.resolve, job.reject);
    });
    return () => {
      cancelAnimationFrame(frameId);
      // It has no effect on a job that has settled.
      job.reject(new CancelledError());
    };
  }, [job]);

  return (
    <View aria-hidden className="absolute">
      {/* A new view for each job, as an updated one could export its previous drawing. */}
      <ExportableSvg
        key={job.path}
        ref={exporterRef}
        imageSize={FRAME_SIZES[job.artwork.shape]}
        displayWidth={DISPLAY_WIDTH}
      >
        <SlideArtwork artwork={job.artwork} />
      </ExportableSvg>
    </View>
  );
}
