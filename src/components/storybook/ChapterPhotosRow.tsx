import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import type { PhotoChoices } from '@/lib/storybook/photo-choices';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { BookThumbnail } from './BookThumbnail';
import { PhotoChoiceGrid } from './PhotoChoiceGrid';

interface ChapterPhotosRowProps {
  openers: PhotoChoices['openers'];
  onSelect: (chapterId: string, photoId: string) => void;
}

export function ChapterPhotosRow({
  openers,
  onSelect,
}: ChapterPhotosRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [openChapterId, setOpenChapterId] = useState<string>();
  const opener = openers.find(({ chapterId }) => chapterId === openChapterId);
  if (openers.length === 0) return null;

  function openChapterList(): void {
    setOpenChapterId(undefined);
    setIsOpen(true);
  }

  return (
    <>
      <ListRow icon={Images} title="Chapter photos" onPress={openChapterList} />
      <Sheet
        title={opener?.chapterTitle ?? 'Chapter photos'}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {opener ? (
          <PhotoChoiceGrid
            choice={opener}
            onSelect={photoId => {
              onSelect(opener.chapterId, photoId);
              openChapterList();
            }}
          />
        ) : (
          <ListGroup footer="Each of these chapters opens on a photo. A shorter chapter opens with a heading.">
            {openers.map(({ chapterId, chapterTitle, photo }) => (
              <ListRow
                key={chapterId}
                title={chapterTitle}
                leading={photo && <BookThumbnail photo={photo} />}
                onPress={() => setOpenChapterId(chapterId)}
              />
            ))}
          </ListGroup>
        )}
      </Sheet>
    </>
  );
}
