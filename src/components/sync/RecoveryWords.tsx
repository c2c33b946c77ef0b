import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { splitRecoveryWords } from '@/domain/recovery-phrase';
import { formatServerAddress } from '@/domain/server-address';
import type { ServerAccount } from '@/lib/cloud/server-account';
import { Card } from '../ui/Card';
import { mergeClassNames } from '../ui/class-names';
import { Text } from '../ui/Text';

/** The window width, at fontScale 1, that two of the longest words need. */
const MIN_TWO_COLUMN_WIDTH = 300;

/** What another phone needs to join. Two words to a line, or one when large text leaves no space. */
export function RecoveryWords({ phrase, serverUrl }: ServerAccount): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return (
    <Card>
      <View role="list" className="flex-row flex-wrap px-2 py-3">
        {splitRecoveryWords(phrase).map((word, index) => (
          <View
            key={index}
            role="listitem"
            accessible
            aria-label={`Word ${index + 1}: ${word}`}
            className={mergeClassNames(
              'flex-row items-baseline gap-2.5 py-2 pl-1',
              hasTwoColumns ? 'w-1/2' : 'w-full',
            )}
          >
            <Text
              variant="secondary"
              className="text-right"
              style={{ minWidth: 24 * fontScale }}
            >
              {index + 1}
            </Text>
            <Text variant="cardTitle">{word}</Text>
          </View>
        ))}
      </View>
      <View accessible className="gap-0.5 border-t border-border px-4 py-3">
        <Text variant="label">Server address</Text>
        <Text selectable className="font-sans-medium">
          {formatServerAddress(serverUrl)}
        </Text>
      </View>
    </Card>
  );
}
