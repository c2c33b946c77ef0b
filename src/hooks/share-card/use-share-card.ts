import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import type { Setting } from '@/db/repositories/settings';
import { COVER_STYLES, type CoverStyle } from '@/domain/cover-style';
import type { MomentDetails } from '@/domain/moment';
import type { DevicePhoto } from '@/domain/photo';
import type { ShareCardDesign } from '@/domain/share-card';
import { filterAvailablePhotos } from '@/lib/photos/filter-available-photos';
import type { ShareCardLayout } from '@/lib/share-card/layout-share-card';
import { loadCardLayout } from '@/lib/share-card/load-card-layout';
import { useEditableSetting } from '../use-editable-setting';
import { useServices } from '../use-services';

const SHARE_CARD_STYLE: Setting<CoverStyle> = {
  key: 'shareCardStyle',
  schema: z.enum(COVER_STYLES),
  defaultValue: 'forestBrass',
};

export interface ShareCard {
  design: ShareCardDesign;
  layout: ShareCardLayout;
  /** The photos that the card can show. */
  photos: DevicePhoto[];
  setCoverStyle: (coverStyle: CoverStyle) => void;
  /** Null selects the text-only design. */
  selectPhoto: (photoId: string | null) => void;
  setShowsWholePhoto: (showsWholePhoto: boolean) => void;
  setShowsWords: (showsWords: boolean) => void;
  /** Withdraws a photo whose file cannot be decoded. */
  discardPhoto: (photoId: string) => void;
}

/** Returns null while loading. */
export function useShareCard(moment: MomentDetails): ShareCard | null {
  const { assetReader, fileSystem } = useServices();
  const [coverStyle, setCoverStyle] = useEditableSetting(SHARE_CARD_STYLE);
  const [photoId, selectPhoto] = useState<string | null>();
  const [showsWholePhoto, setShowsWholePhoto] = useState(true);
  const [showsWords, setShowsWords] = useState(true);
  const [discardedIds, setDiscardedIds] = useState<string[]>([]);
  const { data: layoutCard } = useQuery({
    queryKey: ['shareCardLayout'],
    queryFn: () => loadCardLayout(assetReader),
  });
  const { data: availablePhotos } = useQuery({
    queryKey: ['availablePhotos', moment.photos],
    queryFn: () => filterAvailablePhotos(fileSystem, moment.photos),
  });
  if (!coverStyle || !layoutCard || !availablePhotos) return null;

  const photos = availablePhotos.filter(({ id }) => !discardedIds.includes(id));
  const photo =
    photoId === null
      ? null
      : (photos.find(({ id }) => id === photoId) ?? photos[0] ?? null);
  const design = { coverStyle, photo, showsWholePhoto, showsWords };
  return {
    design,
    layout: layoutCard(moment, design),
    photos,
    setCoverStyle,
    selectPhoto,
    setShowsWholePhoto,
    setShowsWords,
    discardPhoto: id => setDiscardedIds(ids => [...ids, id]),
  };
}
