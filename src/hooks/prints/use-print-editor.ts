import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { validMomentFormSchema, type MomentForm } from '@/domain/moment-form';
import type { MomentInput } from '@/domain/moment-input';
import { hasPrintDetails, withDefaultTitle } from '@/domain/prints/print-form';
import { getPrint, type ScanSession } from '@/domain/prints/scan-session';
import { formatCount } from '@/domain/text';
import { discardDraft } from '@/lib/moments/drafts';
import { saveEdit } from '@/lib/moments/save-edit';
import { endScanSession } from '@/lib/prints/end-scan-session';
import { joinMoment, separatePrint } from '@/lib/prints/join-moment';
import type { OpenedPrint } from '@/lib/prints/open-print';
import { confirmAction } from '@/stores/confirmation-store';
import { showNotice } from '@/stores/notices';
import { runWithPremiumOffer } from '@/stores/premium-store';
import { setMomentToReveal } from '@/stores/timeline-store';
import { confirmEdit } from '../moments/confirm-edit';
import { useDraftAutosave } from '../moments/use-drafts';
import { showFirstError } from '../moments/use-moment-editor';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useToday } from '../use-today';
import { usePrintPhoto, type PrintPhoto } from './use-print-photo';
import { useUpdateScanSession } from './use-scan-session';

export interface PrintEditor {
  form: UseFormReturn<MomentForm, unknown, MomentInput>;
  printPhoto: PrintPhoto;
  /** The moment that Next adds the print to, in place of one of its own. */
  joinedMomentId: string | undefined;
  /** `next` saves the print. The other two leave it as a draft. */
  move: (direction: 'previous' | 'skip' | 'next') => void;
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
  const updateSession = useUpdateScanSession();
  const form = useForm<MomentForm, unknown, MomentInput>({
    defaultValues: state.form,
    resolver: (values, ...rest) =>
      zodResolver(validMomentFormSchema)(withDefaultTitle(values), ...rest),
  });
  const stopAutosave = useDraftAutosave(form, state);
  const printPhoto = usePrintPhoto(form, opened, session);
  const joinedMomentId =
    isNew && print.joinsPrevious ? previousMoment?.id : undefined;

  async function showPrint(index: number): Promise<void> {
    stopAutosave();
    if (index < session.prints.length) {
      return updateSession(current => ({ ...current, printIndex: index }));
    }
    navigation.goBack();
    const momentIds = await endScanSession(services, savedForm.storyId);
    setMomentToReveal(momentIds[0] ?? null);
    if (momentIds.length > 0) {
      showNotice(`${formatCount(momentIds.length, 'moment')} added`);
    }
  }

  async function skipPrint(): Promise<void> {
    const isConfirmed =
      !hasPrintDetails(form.getValues()) ||
      (await confirmAction({
        title: 'Leave this print out?',
        message: 'What you added to it won’t be in your story.',
        confirmLabel: 'Leave it out',
        isDestructive: true,
      }));
    if (isConfirmed) await showPrint(printIndex + 1);
  }

  async function saveAndContinue(save: () => Promise<void>): Promise<void> {
    await printPhoto.applyTurns();
    if (!(await runWithPremiumOffer(save))) return;
    stopAutosave();
    await discardDraft(services, savedForm.id);
    await showPrint(printIndex + 1);
  }

  async function saveOwnMoment(): Promise<void> {
    const values = withDefaultTitle(form.getValues());
    const edit = await confirmEdit({ savedForm, form: values }, today);
    if (!edit) return;
    await saveAndContinue(() =>
      saveEdit(services, {
        savedForm,
        form: { ...edit.form, photos: form.getValues('photos') },
      }),
    );
  }

  const { mutate: move, isPending } = useMutation({
    mutationFn: (direction: 'previous' | 'skip' | 'next') => {
      Keyboard.dismiss();
      if (direction === 'previous') return showPrint(printIndex - 1);
      if (direction === 'skip') return skipPrint();
      return joinedMomentId
        ? saveAndContinue(() =>
            joinMoment(services, joinedMomentId, form.getValues('photos')),
          )
        : form.handleSubmit(saveOwnMoment, showFirstError)();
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
