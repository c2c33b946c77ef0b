import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import type { PinEditor } from '@/hooks/map/use-pin-editor';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { MapPanel } from './MapPanel';

interface PinPanelProps {
  editor: PinEditor;
  onPinCenter: () => void;
}

function getHint({ pin, isMoved }: PinEditor): string {
  if (!pin) return 'Find the spot, then tap the map to put the pin there.';
  return isMoved
    ? 'Tap Save to keep the pin here.'
    : 'To move the pin, drag it or tap the map.';
}

export function PinPanel({ editor, onPinCenter }: PinPanelProps): ReactNode {
  return (
    <MapPanel title={editor.label || 'Where was it?'} hint={getHint(editor)}>
      {!editor.pin && (
        <Button
          label="Put the pin in the middle"
          icon={MapPin}
          variant="secondary"
          size="compact"
          onPress={onPinCenter}
        />
      )}
      {editor.offeredName !== null && (
        <ListGroup>
          <SwitchRow
            title={`Rename to “${editor.offeredName}”`}
            isOn={editor.isNameAccepted}
            onChange={editor.setIsNameAccepted}
          />
        </ListGroup>
      )}
    </MapPanel>
  );
}
