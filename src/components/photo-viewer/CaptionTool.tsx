import Captions from 'lucide-react-native/icons/captions';
import type { ReactNode } from 'react';
import type { DevicePhoto } from '@/domain/photo';
import { useCaptionEditor } from '@/hooks/photos/use-caption-editor';
import { CaptionSheet } from '../photos/CaptionSheet';
import { PhotoToolButton } from '../photos/PhotoToolButton';

export function CaptionTool({ photo }: { photo: DevicePhoto }): ReactNode {
  const editor = useCaptionEditor(photo);
  return (
    <>
      <PhotoToolButton
        icon={Captions}
        label="Caption"
        onPress={editor.openEditor}
      />
      <CaptionSheet
        isOpen={editor.isOpen}
        initialCaption={editor.caption}
        onChange={editor.setCaption}
        onClose={editor.saveAndClose}
      />
    </>
  );
}
