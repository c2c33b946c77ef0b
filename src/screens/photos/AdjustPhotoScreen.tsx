import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AdjustmentEditor } from '@/components/adjust/AdjustmentEditor';
import { RevertButton } from '@/components/adjust/RevertButton';
import { UnavailablePhoto } from '@/components/adjust/UnavailablePhoto';
import { Button } from '@/components/ui/Button';
import { DarkScheme } from '@/components/ui/DarkScheme';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAdjustmentEditor } from '@/hooks/photos/use-adjustment-editor';
import { useImageStatus } from '@/hooks/photos/use-image-status';
import type { StackScreenProps } from '@/navigation/routes';

export function AdjustPhotoScreen({
  route,
}: StackScreenProps<'AdjustPhoto'>): ReactNode {
  const { photo } = route.params;
  const status = useImageStatus(photo.id, photo.id);
  const { adjustment, setAdjustment, saveAdjustment, isSaving } =
    useAdjustmentEditor(photo);

  return (
    <DarkScheme>
      <Screen>
        <StackHeader title="Adjust" dismissKind="cancel">
          {status === 'local' && (
            <Button
              label="Done"
              size="compact"
              isBusy={isSaving}
              onPress={() => saveAdjustment(adjustment)}
            />
          )}
        </StackHeader>
        <View className="flex-1" pointerEvents={isSaving ? 'none' : 'auto'}>
          {status === undefined && <Skeleton className="m-6 flex-1" />}
          {status === 'local' && (
            <AdjustmentEditor
              original={photo}
              adjustment={adjustment}
              onChange={setAdjustment}
            />
          )}
          {(status === 'missing' || status === 'downloading') && (
            <UnavailablePhoto status={status}>
              {/* Reverting renders nothing, so it needs no file. */}
              {photo.adjusted && (
                <RevertButton
                  adjustment={adjustment}
                  onRevert={saveAdjustment}
                />
              )}
            </UnavailablePhoto>
          )}
        </View>
      </Screen>
    </DarkScheme>
  );
}
