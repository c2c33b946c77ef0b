import Quote from 'lucide-react-native/icons/quote';
import Scan from 'lucide-react-native/icons/scan';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { MomentDetails } from '@/domain/moment';
import { useExportShareCard } from '@/hooks/share-card/use-export-share-card';
import { useShareCard } from '@/hooks/share-card/use-share-card';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { SvgExporter } from '@/services/exportable-svg';
import { CoverPicker } from '../covers/CoverPicker';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { SwitchRow } from '../ui/SwitchRow';
import { SendAsVideoButton } from '../video/SendAsVideoButton';
import { PhotoChoices } from './PhotoChoices';
import { ShareCardPreview } from './ShareCardPreview';

export function ShareCardForm({
  moment,
}: {
  moment: MomentDetails;
}): ReactNode {
  const card = useShareCard(moment);
  const exporterRef = useRef<SvgExporter>(null);
  const [loadedPhotoId, setLoadedPhotoId] = useState<string>();
  const sharing = useExportShareCard(moment.title);
  const hasLargeText = useHasLargeText();
  if (!card) return <ShareCardSkeleton />;

  const { photo, coverStyle, showsWholePhoto, showsWords } = card.design;
  return (
    <>
      <ScreenBody>
        <View className="gap-3">
          <ShareCardPreview
            exporterRef={exporterRef}
            card={card}
            title={moment.title}
            onPhotoLoad={setLoadedPhotoId}
          />
          {card.photos.length > 0 && (
            <PhotoChoices
              photos={card.photos}
              selectedId={photo?.id ?? null}
              onSelect={card.selectPhoto}
            />
          )}
          <CoverPicker value={coverStyle} onChange={card.setCoverStyle} />
          {photo && (
            <ListGroup>
              {moment.text.trim() !== '' && (
                <SwitchRow
                  icon={Quote}
                  title="Opening words"
                  isOn={showsWords}
                  onChange={card.setShowsWords}
                />
              )}
              <SwitchRow
                icon={Scan}
                title="Show the whole photo"
                isOn={showsWholePhoto}
                onChange={card.setShowsWholePhoto}
              />
            </ListGroup>
          )}
        </View>
        {hasLargeText && <SendAsVideoButton moment={moment} />}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Share"
          icon={Share}
          isBusy={
            sharing.isPending || (photo !== null && photo.id !== loadedPhotoId)
          }
          onPress={() => {
            if (exporterRef.current) sharing.mutate(exporterRef.current);
          }}
        />
        {!hasLargeText && <SendAsVideoButton moment={moment} />}
      </ScreenFooter>
    </>
  );
}

export function ShareCardSkeleton(): ReactNode {
  return (
    <ScreenBody>
      <Skeleton className="aspect-[4/5] w-[290px] max-w-full self-center" />
      <Skeleton className="h-16 w-60 self-center" />
    </ScreenBody>
  );
}
