import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenBody } from '../ui/Screen';

export function MomentNotFound(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon={SearchX}
          title="This moment isn’t here"
          message="It may belong to another story, or be waiting in Recently deleted. You’ll find both in Settings."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
