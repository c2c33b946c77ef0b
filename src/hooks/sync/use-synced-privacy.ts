import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { isPrivate } from '@/domain/moment';
import type { MomentForm } from '@/domain/moment-form';
import { useMoment } from '../moments/use-moment';

/**
 * Turns the editor's Private switch on when another device makes the moment
 * Private, so that saving a form or a draft from before does not clear it.
 */
export function useSyncedPrivacy(
  {
    getValues,
    setValue,
  }: Pick<UseFormReturn<MomentForm>, 'getValues' | 'setValue'>,
  momentId: string,
): void {
  const moment = useMoment(momentId);
  const isStoredPrivate = moment ? isPrivate(moment) : false;
  useEffect(() => {
    if (isStoredPrivate && !getValues('isPrivate')) setValue('isPrivate', true);
  }, [isStoredPrivate, getValues, setValue]);
}
