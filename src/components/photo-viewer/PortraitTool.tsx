import CircleUser from 'lucide-react-native/icons/circle-user-round';
import { useState, type ReactNode } from 'react';
import { isPrivate, type Moment } from '@/domain/moment';
import type { Person } from '@/domain/person';
import type { DevicePhoto } from '@/domain/photo';
import { useFamily } from '@/hooks/family/use-family';
import {
  useConfirmPortraitSource,
  useReplacePortrait,
} from '@/hooks/photos/use-crop-portrait';
import { PersonPicker } from '../family/PersonPicker';
import { PhotoToolButton } from '../photos/PhotoToolButton';
import { Sheet } from '../ui/Sheet';

interface PortraitToolProps {
  moment: Moment;
  photo: DevicePhoto;
}

export function PortraitTool({ moment, photo }: PortraitToolProps): ReactNode {
  const family = useFamily();
  const replacePortrait = useReplacePortrait(photo);
  const [isOpen, setIsOpen] = useState(false);
  const openPicker = useConfirmPortraitSource(() => setIsOpen(true));

  function choosePerson(person: Person): void {
    setIsOpen(false);
    replacePortrait(person);
  }

  return (
    <>
      <PhotoToolButton
        icon={CircleUser}
        label="Portrait"
        onPress={() => openPicker({ isPrivate: isPrivate(moment) })}
      />
      {family && (
        <Sheet
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          title="Whose portrait?"
        >
          <PersonPicker
            family={family}
            role="radio"
            selectedIds={[]}
            leadingIds={moment.personIds}
            hint="If someone is missing, add them in the Family tab first."
            onSelect={choosePerson}
          />
        </Sheet>
      )}
    </>
  );
}
