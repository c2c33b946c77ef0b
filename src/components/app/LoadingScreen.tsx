import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { StackHeader } from '../ui/StackHeader';

/** The placeholder, with a back button, for a pushed screen whose data is loading. */
export function LoadingScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="" />
      <View className="gap-3 px-5 pt-2">
        <Skeleton className="mb-2 h-72" />
        <Skeleton className="h-7 w-2/3" />
        <Skeleton className="h-4" />
        <Skeleton className="h-4 w-5/6" />
      </View>
    </Screen>
  );
}
