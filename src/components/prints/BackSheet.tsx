import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StoredImage } from '@/domain/photo-image';
import { useBackCapture } from '@/hooks/prints/use-back-capture';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { PrintPreview } from './PrintPreview';

interface BackSheetProps {
  isOpen: boolean;
  back: StoredImage | null;
  onChange: (back: StoredImage | null) => void;
  onClose: () => void;
}

export function BackSheet({
  isOpen,
  back,
  onChange,
  onClose,
}: BackSheetProps): ReactNode {
  const { importBack, isImporting, rotateBack, isRotating } = useBackCapture({
    onImported: onChange,
    onRotated: onChange,
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="The back">
      {back ? (
        <>
          <PrintPreview label="The back of the print" image={back} />
          <View className="flex-row flex-wrap justify-between gap-2">
            <Button
              label="Turn"
              accessibilityLabel="Turn the back"
              icon={RotateCw}
              variant="text"
              size="compact"
              isBusy={isRotating}
              onPress={() => rotateBack(back)}
            />
            <Button
              label="Remove"
              accessibilityLabel="Remove the back"
              variant="destructiveText"
              size="compact"
              isDisabled={isRotating}
              onPress={() => onChange(null)}
            />
          </View>
          <Button label="Done" onPress={onClose} />
        </>
      ) : (
        <>
          <Text className="text-center text-muted-foreground">
            Is something written on it? Turn the print over and photograph it.
            The back is kept with the print, and doesn’t count as another photo.
          </Text>
          <View className="gap-2">
            <Button
              label="Take a picture"
              icon={Camera}
              isBusy={isImporting}
              onPress={() => importBack('camera')}
            />
            <Button
              label="Choose a photo or scan"
              icon={Images}
              variant="secondary"
              isDisabled={isImporting}
              onPress={() => importBack('library')}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}
