import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { CoverInterior } from '@/domain/cover-size';
import { WHOLE_STORY } from '@/domain/moment-selection/scope';
import { getCoverInterior, type PrintOrder } from '@/domain/print-order';
import {
  MIN_LULU_PAPERBACK_PAGE_COUNT,
  TRIM_SIZE_NAMES,
} from '@/domain/print-shop';
import { usePrintOrder } from '@/hooks/storybook/use-storybook-options';
import type { BookRequest } from '@/lib/storybook/read-book-content';
import type { StorybookFile } from '@/lib/storybook/write-storybook';
import { Button } from '../ui/Button';
import { PdfPreview } from './PdfPreview';
import { VolumeChips } from './VolumeChips';

interface StorybookPreviewProps {
  request: BookRequest;
  volumes: StorybookFile[];
}

export function StorybookPreview({
  request,
  volumes,
}: StorybookPreviewProps): ReactNode {
  const [volumeIndex, setVolumeIndex] = useState(0);
  const file = volumes[volumeIndex];
  if (!file) return null;
  return (
    <>
      <VolumeChips
        volumeCount={volumes.length}
        volumeIndex={volumeIndex}
        onChange={setVolumeIndex}
      />
      {request.options.quality === 'printShop' ? (
        <InteriorPreview
          key={file.path}
          {...{ request, volumes, file, volumeIndex }}
        />
      ) : (
        <PdfPreview
          key={file.path}
          file={file}
          hint={
            volumes.length > 1
              ? `The book is in ${volumes.length} volumes. Send each in an email of its own.`
              : undefined
          }
        />
      )}
    </>
  );
}

/** Only an exported interior replaces the stored order, so a trial in another size does not. */
function InteriorPreview({
  request: { options, selection },
  volumes,
  file,
  volumeIndex,
}: StorybookPreviewProps & {
  file: StorybookFile;
  volumeIndex: number;
}): ReactNode {
  const navigation = useNavigation();
  const [, storeOrder] = usePrintOrder();
  const { scope, requiresPhoto, includesPrivate } = selection;
  const order: PrintOrder = {
    trimSize: options.trimSize,
    bleedStyle: options.bleedStyle,
    pageCounts: volumes.map(({ pageCount }) => pageCount),
    selection: {
      scope: scope.kind === 'fromMoment' ? WHOLE_STORY : scope,
      requiresPhoto,
    },
  };
  return (
    <PdfPreview
      file={file}
      hint={describeUpload(getCoverInterior(order, volumeIndex))}
      onExported={() => storeOrder(order)}
    >
      <Button
        label="Next: the cover"
        variant="text"
        size="compact"
        onPress={() =>
          navigation.navigate('PrintCover', {
            order,
            volumeIndex,
            includesPrivate,
          })
        }
      />
    </PdfPreview>
  );
}

function describeUpload({
  trimSize,
  bleedStyle,
  pageCount,
}: CoverInterior): string {
  const shopTerm = bleedStyle === 'outerEdges' ? 'manuscript' : 'interior';
  const instruction = `Upload this as the “${shopTerm}”, in size ${TRIM_SIZE_NAMES[trimSize]}. The shop then gives you the cover’s size.`;
  return bleedStyle === 'allEdges' && pageCount < MIN_LULU_PAPERBACK_PAGE_COUNT
    ? `${instruction} A Lulu paperback needs ${MIN_LULU_PAPERBACK_PAGE_COUNT} pages.`
    : instruction;
}
