import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { countWaitingPrints } from '@/domain/prints/scan-session';
import { formatCount } from '@/domain/text';
import {
  useDiscardScanSession,
  useScanSession,
} from '@/hooks/prints/use-scan-session';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** Offers the scan session that was left unfinished. */
export function ScanSessionCallout(): ReactNode {
  const navigation = useNavigation();
  const session = useScanSession();
  const discardSession = useDiscardScanSession();
  if (!session?.pictures.length) return null;

  const printCount = Math.max(countWaitingPrints(session), 1);
  return (
    <View className="px-5 py-2">
      <Callout
        icon={ScanLine}
        title={`${formatCount(printCount, 'old print is', 'old prints are')} waiting`}
        message="Everything is just as you left it."
      >
        <Button
          label="Carry on"
          variant="text"
          size="compact"
          onPress={() => navigation.navigate('OldPrints')}
        />
        <Button
          label="Discard"
          variant="mutedText"
          size="compact"
          className="ml-auto"
          onPress={discardSession}
        />
      </Callout>
    </View>
  );
}
