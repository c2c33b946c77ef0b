import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { countManifest, type Manifest } from '@/domain/backup/manifest';
import {
  getNarratorProposal,
  senderFormSchema,
} from '@/domain/relatives/sent-story';
import { StorySummaryCard } from '../backup/StorySummaryCard';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FormTextField } from '../ui/FormTextField';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { StepIntro } from '../ui/StepIntro';

interface SenderStepProps {
  manifest: Manifest;
  onSubmit: (senderName: string) => void;
}

/** A family copy or a backup names no sender. */
export function SenderStep({ manifest, onSubmit }: SenderStepProps): ReactNode {
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({
    defaultValues: {
      senderName: getNarratorProposal(
        manifest.people.find(({ isSelf }) => isSelf),
      ),
    },
    resolver: zodResolver(senderFormSchema),
  });
  const submitForm = handleSubmit(({ senderName }) => onSubmit(senderName));

  return (
    <>
      <StackHeader title="From a relative" />
      <ScreenBody>
        <StepIntro
          icon={MailOpen}
          title="Whose memories are these?"
          message="Their words are kept under their name. Next, you choose which moments to add."
        />
        <FormTextField
          control={control}
          name="senderName"
          label="Told by"
          placeholder="Their name"
          autoCapitalize="words"
          returnKeyType="done"
        />
        <StorySummaryCard
          name={manifest.story.name}
          subtitle={manifest.isFamilyCopy ? 'A family copy' : 'A whole backup'}
          counts={countManifest(manifest)}
        />
        {!manifest.isFamilyCopy && (
          <Callout
            icon={ArchiveRestore}
            message="Is it your own backup? Restore it instead, to get the whole story back."
          >
            <Button
              label="Go to Restore"
              variant="text"
              size="compact"
              onPress={() => navigation.navigate('Restore')}
            />
          </Callout>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button label="Continue" onPress={() => void submitForm()} />
      </ScreenFooter>
    </>
  );
}
