import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/domain/text';
import { useNarrations } from '@/hooks/narrations/use-narrations';
import type { PrintEditor } from '@/hooks/prints/use-print-editor';
import type { OpenedPrint } from '@/lib/prints/open-print';
import { WhoWasThereRow } from '../family/WhoWasThereRow';
import { TitleField } from '../moment-editor/WritingFields';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { JoinRow } from './JoinRow';
import { PrintDateRow } from './PrintDateRow';

interface PrintFieldsProps {
  printIndex: number;
  opened: OpenedPrint;
  editor: PrintEditor;
}

/** A print that joins the previous moment has no fields of its own. */
export function PrintFields({
  printIndex,
  opened: { state, previousMoment },
  editor: { joinedMomentId, separate, openRecorder },
}: PrintFieldsProps): ReactNode {
  const momentId = joinedMomentId ?? state.form.id;
  const recordingCount = useNarrations(momentId)?.length ?? 0;
  const isJoined = joinedMomentId !== undefined;
  // Joining would leave this print's own recording without a moment.
  const canJoin = state.isNew && (isJoined || recordingCount === 0);

  return (
    <View className="gap-1">
      {!isJoined && <TitleField nextField="startDate" isCompact />}
      <ListGroup>
        {!isJoined && <PrintDateRow />}
        {!isJoined && <WhoWasThereRow />}
        <ListRow
          icon={Mic}
          title={recordingCount === 0 ? 'Tell its story' : 'Tell more'}
          value={
            recordingCount === 0
              ? undefined
              : formatCount(recordingCount, 'recording')
          }
          onPress={openRecorder}
        />
        {canJoin && previousMoment && (
          <JoinRow
            printIndex={printIndex}
            previousMoment={previousMoment}
            isJoined={isJoined}
          />
        )}
        {separate && (
          <SwitchRow
            icon={CopyPlus}
            title="Same moment as the last"
            isOn
            onChange={separate}
          />
        )}
      </ListGroup>
    </View>
  );
}
