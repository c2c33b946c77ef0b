import { useState, type ReactNode } from 'react';
import { PortraitCropper } from '@/components/adjust/PortraitCropper';
import { PortraitSourceGrid } from '@/components/adjust/PortraitSourceGrid';
import { Button } from '@/components/ui/Button';
import { DarkScheme } from '@/components/ui/DarkScheme';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ImportedPhoto } from '@/domain/photo';
import type { StackScreenProps } from '@/navigation/routes';

export function CropPortraitScreen({
  route: { params },
}: StackScreenProps<'CropPortrait'>): ReactNode {
  const [chosenPhoto, setChosenPhoto] = useState<ImportedPhoto>();
  const photo = params.photo ?? chosenPhoto;
  return (
    <DarkScheme>
      <Screen>
        <StackHeader
          title={photo ? 'Portrait' : 'Choose a photo'}
          dismissKind="cancel"
        >
          {chosenPhoto && (
            <Button
              label="Photos"
              accessibilityLabel="Choose another photo"
              variant="text"
              size="compact"
              className="px-1"
              onPress={() => setChosenPhoto(undefined)}
            />
          )}
        </StackHeader>
        {photo ? (
          <PortraitCropper photo={photo} />
        ) : (
          <PortraitSourceGrid
            personId={params.personId}
            onChoose={setChosenPhoto}
          />
        )}
      </Screen>
    </DarkScheme>
  );
}
