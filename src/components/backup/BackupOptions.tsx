import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useLastBackupText } from '@/hooks/backup/use-create-backup';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StepIntro } from '../ui/StepIntro';
import { StorySummaryCard } from './StorySummaryCard';

interface BackupOptionsProps {
  storyName: string;
  onSubmit: (isFamilyCopy: boolean) => void;
}

export function BackupOptions({
  storyName,
  onSubmit,
}: BackupOptionsProps): ReactNode {
  const [isFamilyCopy, setIsFamilyCopy] = useState(false);
  const lastBackupText = useLastBackupText();
  return (
    <>
      <ScreenBody>
        <StepIntro
          icon={Archive}
          title="Your story, in one file"
          message="Restore it on a new phone, or read it on any computer, even without Heartwood."
        />
        <StorySummaryCard name={storyName} subtitle={lastBackupText} />
        <ListGroup
          title="What goes in"
          footer="The file has no password. Anyone you give it to can read all of it."
        >
          <ChoiceRow
            title="Full backup"
            subtitle="Includes your Private moments"
            icon={Lock}
            isSelected={!isFamilyCopy}
            onPress={() => setIsFamilyCopy(false)}
          />
          <ChoiceRow
            title="Family copy"
            subtitle="Leaves out your Private moments"
            icon={Users}
            isSelected={isFamilyCopy}
            onPress={() => setIsFamilyCopy(true)}
          />
        </ListGroup>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={isFamilyCopy ? 'Make family copy' : 'Make backup'}
          onPress={() => onSubmit(isFamilyCopy)}
        />
      </ScreenFooter>
    </>
  );
}
