import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { ownQuestionFormSchema } from '@/domain/prompts/own-questions';
import { addOwnQuestion, removeOwnQuestion } from '@/lib/prompts/own-questions';
import { showError, showNotice } from '@/stores/notices';
import { useActiveStory } from '../stories/use-active-story';
import { useConfirmLeave } from '../use-confirm-leave';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

interface OwnQuestionForm {
  control: Control<{ question: string }>;
  addQuestion: () => void;
}

export function useOwnQuestionForm(): OwnQuestionForm {
  const services = useServices();
  const { id: storyId, ownQuestions } = useActiveStory();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(ownQuestionFormSchema),
    defaultValues: { question: '' },
  });
  useConfirmLeave(formState.isDirty);

  const { mutate: addQuestion } = useMutation({
    mutationFn: () =>
      handleSubmit(async ({ question }) => {
        if (ownQuestions.includes(question)) {
          setError('question', {
            message: 'That question is already here.',
          });
          return;
        }
        await addOwnQuestion(services, storyId, question);
        reset();
      })(),
  });
  return { control, addQuestion };
}

/** Removes the question and offers Undo. */
export function useRemoveOwnQuestion(): (question: string) => void {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  return useMutation({
    mutationFn: async (question: string) => {
      await removeOwnQuestion(services, storyId, question);
      showNotice('Question removed', {
        label: 'Undo',
        onPress: () =>
          void addOwnQuestion(services, storyId, question).catch(showError),
      });
    },
  }).mutate;
}
