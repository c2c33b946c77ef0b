import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { useSetCoverPhoto } from '@/hooks/storybook/use-story-cover';
import type { PhotoChoice } from '@/lib/storybook/photo-choices';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { PhotoChoiceGrid } from './PhotoChoiceGrid';

export function CoverPhotoRow({ choice }: { choice: PhotoChoice }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const setCoverPhoto = useSetCoverPhoto();
  if (choice.candidates.length === 0) return null;

  return (
    <>
      <ListRow
        icon={ImageIcon}
        title="Cover photo"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Cover photo"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <PhotoChoiceGrid
          choice={choice}
          onSelect={photoId => {
            setIsOpen(false);
            setCoverPhoto(photoId);
          }}
        />
      </Sheet>
    </>
  );
}
