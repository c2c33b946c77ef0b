import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useExportFile, type ExportOptions } from '@/hooks/use-export-file';
import { Button } from './Button';

/** Save and Share, for a file that the screen has made. */
export function ExportButtons(options: ExportOptions): ReactNode {
  const { mutate, isPending, variables } = useExportFile(options);
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label="Save"
        icon={Download}
        variant="secondary"
        className="grow"
        isBusy={isPending && variables === 'saveFile'}
        onPress={() => mutate('saveFile')}
      />
      <Button
        label="Share"
        icon={Share}
        className="grow"
        isBusy={isPending && variables === 'shareFile'}
        onPress={() => mutate('shareFile')}
      />
    </View>
  );
}
