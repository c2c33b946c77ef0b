import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWeeklyQuestion } from '@/hooks/prompts/use-weekly-question';
import { useServices } from '@/hooks/use-services';
import { scheduleWeeklyQuestion } from '@/lib/prompts/weekly-question';
import { showError } from '@/stores/notices';

/**
 * Opens the interview on a tap, and schedules the notification at each launch, because
 * a transfer to a new phone keeps only the setting. Render it inside the app lock.
 */
export function WeeklyQuestionHandler(): null {
  const services = useServices();
  const navigation = useNavigation();
  const { hasAccess } = useWeeklyQuestion();

  useEffect(() => {
    if (!hasAccess) return;
    scheduleWeeklyQuestion(services).catch(showError);
    return services.notifier.subscribe(() =>
      // Merging keeps the question of an interview that is already open.
      navigation.navigate('Interview', {}, { merge: true }),
    );
  }, [hasAccess, navigation, services]);
  return null;
}
