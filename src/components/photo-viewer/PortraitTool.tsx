import CircleUser from 'lucide-react-native/icons/circle-user-round';
import { useState, type ReactNode } from 'react';
import { isPrivate, type Moment } from '@/domain/moment';
import type { Person } from '@/domain/person';
import type { DevicePhoto } from '@/domain/photo';
import { useFamily } from '@/hooks/family/use-family';
import {
  useConfirmPortraitSource,
  useCropPortrait,
} from '@/hooks/photos/use-crop-portrait';
import { useServices } from '@/hooks/use-services';
import { savePortrait } from '@/lib/photos/save-photo-edit';
import { showNotice } from '@/stores/notices';
import { PersonPicker } from '../family/PersonPicker';
import { PhotoToolButton } from '../photos/PhotoToolButton';
import { Sheet } from '../ui/Sheet';

interface PortraitToolProps {
  moment: Moment;
  photo: DevicePhoto;
}

export function PortraitTool({ moment, photo }: PortraitToolProps): ReactNode {
  const services = useServices();
  const family = useFamily();
  const cropPortrait = useCropPortrait();
  const [isOpen, setIsOpen] = useState(false);
  const openPicker = useConfirmPortraitSource(() => setIsOpen(true));

  function choosePerson({ id: personId, name }: Person): void {
    setIsOpen(false);
    cropPortrait({ personId, photo }, async portrait => {
      await savePortrait(services, personId, portrait);
      showNotice(`${name} has a new portrait.`);
    });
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
