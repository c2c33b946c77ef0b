import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useMutation } from '@/hooks/use-mutation';
import { useServices } from '@/hooks/use-services';
import { updateStoryCover } from '@/lib/stories/manage-stories';
import type { PhotoChoice } from '@/lib/storybook/photo-choices';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { PhotoChoiceGrid } from './PhotoChoiceGrid';

export function CoverPhotoRow({ choice }: { choice: PhotoChoice }): ReactNode {
  const services = useServices();
  const story = useActiveStory();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate: setCoverPhotoId } = useMutation({
    mutationFn: (coverPhotoId: string) =>
      updateStoryCover(services, story.id, { coverPhotoId }),
  });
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
            setCoverPhotoId(photoId);
          }}
        />
      </Sheet>
    </>
  );
}
