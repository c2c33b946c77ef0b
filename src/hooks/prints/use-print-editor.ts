import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { validMomentFormSchema, type MomentForm } from '@/domain/moment-form';
import type { MomentInput } from '@/domain/moment-input';
import { hasMomentDetails, withDefaultTitle } from '@/domain/prints/print-form';
import { getPrint, type ScanSession } from '@/domain/prints/scan-session';
import { discardDraft } from '@/lib/moments/drafts';
import { saveEdit } from '@/lib/moments/save-edit';
import { joinMoment, separatePrint } from '@/lib/prints/join-moment';
import type { OpenedPrint } from '@/lib/prints/open-print';
import { confirmAction } from '@/stores/confirmation-store';
import { runWithPremiumOffer } from '@/stores/premium-store';
import { confirmEdit } from '../moments/confirm-edit';
import { useDraftAutosave } from '../moments/use-drafts';
import { showFirstError } from '../moments/use-moment-editor';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useToday } from '../use-today';
import { usePrintPhoto, type PrintPhoto } from './use-print-photo';
import { useShowPrint } from './use-show-print';

type Direction = 'previous' | 'skip' | 'next';

export interface PrintEditor {
  form: UseFormReturn<MomentForm, unknown, MomentInput>;
  printPhoto: PrintPhoto;
  /** The moment that Next adds the print to, in place of one of its own. */
  joinedMomentId: string | undefined;
  /** `next` saves the print. The other two leave it as a draft. */
  move: (direction: Direction) => void;
  isMoving: boolean;
  /** Undefined unless the print has been saved into an earlier print’s moment. */
  separate: (() => void) | undefined;
  openRecorder: () => void;
}

export function usePrintEditor(
  session: ScanSession,
  opened: OpenedPrint,
  reopen: () => unknown,
): PrintEditor {
  const { state, previousMoment } = opened;
  const { savedForm, isNew } = state;
  const { printIndex } = session;
  const print = getPrint(session, printIndex);
  const services = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const showPrint = useShowPrint(session);
  const form = useForm<MomentForm, unknown, MomentInput>({
    defaultValues: state.form,
    resolver: (values, ...rest) =>
      zodResolver(validMomentFormSchema)(withDefaultTitle(values), ...rest),
  });
  const stopAutosave = useDraftAutosave(form, state);
  const printPhoto = usePrintPhoto(form, opened, session);
  const joinedMomentId =
    isNew && print.joinsPrevious ? previousMoment?.id : undefined;

  function leavePrint(step: 1 | -1): Promise<void> {
    stopAutosave();
    return showPrint(printIndex + step);
  }

  async function skipPrint(): Promise<void> {
    if (await confirmSkip(form.getValues())) await leavePrint(1);
  }

  async function saveAndContinue(save: () => Promise<void>): Promise<void> {
    if (!(await runWithPremiumOffer(save))) return;
    stopAutosave();
    await discardDraft(services, savedForm.id);
    await leavePrint(1);
  }

  async function saveOwnMoment(): Promise<void> {
    const values = withDefaultTitle(form.getValues());
    const edit = await confirmEdit({ savedForm, form: values }, today);
    if (edit) await saveAndContinue(() => saveEdit(services, edit));
  }

  async function saveJoinedPrint(momentId: string): Promise<void> {
    const values = form.getValues();
    if (!(await confirmJoin(values))) return;
    await saveAndContinue(() => joinMoment(services, momentId, values.photos));
  }

  async function savePrint(): Promise<void> {
    // The form is read after this slow step, which the keyboard's last autocorrection can overlap.
    await printPhoto.applyTurns();
    await (joinedMomentId
      ? saveJoinedPrint(joinedMomentId)
      : form.handleSubmit(saveOwnMoment, showFirstError)());
  }

  const { mutate: move, isPending } = useMutation({
    mutationFn: (direction: Direction) => {
      Keyboard.dismiss();
      if (direction === 'previous') return leavePrint(-1);
      return direction === 'skip' ? skipPrint() : savePrint();
    },
  });

  const { mutate: separate } = useMutation({
    mutationFn: async () => {
      const key = { storyId: savedForm.storyId, printIndex };
      await separatePrint(services, key, await printPhoto.applyTurns());
      await reopen();
    },
  });

  const { mutate: openRecorder } = useMutation({
    mutationFn: async () => {
      Keyboard.dismiss();
      await printPhoto.applyTurns();
      navigation.navigate('Recording', {
        momentId: joinedMomentId ?? savedForm.id,
      });
    },
  });

  const hasJoined = !isNew && savedForm.id !== print.cutout?.momentId;
  return {
    form,
    printPhoto,
    joinedMomentId,
    move,
    isMoving: isPending,
    separate: hasJoined ? () => separate() : undefined,
    openRecorder: () => openRecorder(),
  };
}

async function confirmSkip(form: MomentForm): Promise<boolean> {
  if (!hasMomentDetails(form) && !form.photos.some(({ back }) => back))
    return true;
  return confirmAction({
    title: 'Leave this print out?',
    message: 'What you added to it won’t be in your story.',
    confirmLabel: 'Leave it out',
    isDestructive: true,
  });
}

async function confirmJoin(form: MomentForm): Promise<boolean> {
  if (!hasMomentDetails(form)) return true;
  return confirmAction({
    title: 'Join the last moment?',
    message:
      'This print will take that moment’s title and people, in place of those you gave it.',
    confirmLabel: 'Join it',
  });
}
