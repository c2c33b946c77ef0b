import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenBody } from '../ui/Screen';

export function PersonNotFound(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenBody>
      <EmptyState
        icon={SearchX}
        title="This person isn’t here"
        message="They may have been merged with someone, or be waiting in Recently deleted, in Settings."
      >
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScreenBody>
  );
}
