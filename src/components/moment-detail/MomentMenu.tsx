import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileMusic from 'lucide-react-native/icons/file-music';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { Moment } from '@/domain/moment';
import { useDeleteMoment } from '@/hooks/moments/use-delete-moment';
import { useNarrations } from '@/hooks/narrations/use-narrations';
import { useImportRecording } from '@/hooks/recording/use-import-recording';
import { useSheetSelection } from '@/hooks/use-sheet-selection';
import { NarratorSheet } from '../narrations/NarratorSheet';
import { Button } from '../ui/Button';
import { MenuSheet } from '../ui/MenuSheet';

interface MomentMenuProps {
  moment: Moment;
  variant: 'outline' | 'overlay';
}

/** The "More" button of a moment, with the actions that are seldom needed. */
export function MomentMenu({ moment, variant }: MomentMenuProps): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const deleteMoment = useDeleteMoment(moment, () => navigation.goBack());
  const narratorSheet = useSheetSelection<string>();
  const importing = useImportRecording(moment.id, narratorSheet.open);
  const importedNarration = useNarrations(moment.id)?.find(
    ({ id }) => id === narratorSheet.item,
  );

  return (
    <>
      <Button
        icon={Ellipsis}
        label="More"
        accessibilityLabel="More for this moment"
        variant={variant}
        size="compact"
        className="gap-1.5 px-3"
        isBusy={importing.isPending}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title="This moment"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={[
          {
            title: 'Ask a relative',
            icon: MessageCircle,
            onPress: () =>
              navigation.navigate('AskRelative', { momentId: moment.id }),
          },
          {
            title: 'Add a voice memo',
            icon: FileMusic,
            onPress: importing.mutate,
          },
          {
            title: 'Delete this moment',
            icon: Trash,
            isDestructive: true,
            onPress: deleteMoment,
          },
        ]}
      />
      {importedNarration && (
        <NarratorSheet
          narration={importedNarration}
          {...narratorSheet.sheetProps}
        />
      )}
    </>
  );
}
