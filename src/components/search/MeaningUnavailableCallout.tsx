import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Callout } from '../ui/Callout';

export function MeaningUnavailableCallout(): ReactNode {
  return (
    <Callout
      icon={Info}
      title="Meaning search unavailable"
      message="You can still search for the words you wrote, and for names, places and years."
    />
  );
}
