import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import {
  setWeeklyQuestionEnabled,
  WEEKLY_QUESTION,
  type WeeklyQuestionChoice,
} from '@/lib/prompts/weekly-question';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useSetting } from '../use-setting';

interface WeeklyQuestion {
  /** Undefined until it is read. */
  choice: WeeklyQuestionChoice | undefined;
  /** The system's permission. Undefined unless `choice` is `on`, and until it is read. */
  hasAccess: boolean | undefined;
  setEnabled: (isEnabled: boolean) => void;
  openSystemSettings: () => void;
}

export function useWeeklyQuestion(): WeeklyQuestion {
  const services = useServices();
  const { notifier } = services;
  const choice = useSetting(WEEKLY_QUESTION);
  const isOn = choice === 'on';
  const { data: hasAccess, refetch } = useQuery({
    queryKey: ['notificationAccess'],
    queryFn: () => notifier.hasAccess(),
    enabled: isOn,
    staleTime: 0,
    throwOnError: false,
  });

  // The user can change the permission in the system settings.
  useEffect(() => {
    if (!isOn) return;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [isOn, refetch]);

  const { mutate: setEnabled } = useMutation({
    mutationFn: (isEnabled: boolean) =>
      setWeeklyQuestionEnabled(services, isEnabled),
  });
  const { mutate: openSystemSettings } = useMutation({
    mutationFn: () => notifier.openSystemSettings(),
  });
  return {
    choice,
    hasAccess: isOn ? hasAccess : undefined,
    setEnabled,
    openSystemSettings,
  };
}
