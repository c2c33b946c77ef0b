import { usePreventRemove } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { formatPossessive, type SubjectName } from '@/domain/family/subject';
import type { GedcomFile, ParentSet } from '@/domain/gedcom/gedcom-file';
import {
  getDefaultSetIndex,
  listParentIds,
} from '@/domain/gedcom/plan/choose-parents';
import { joinWithAnd } from '@/domain/text';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { StepIntro } from '../ui/StepIntro';

interface ParentsStepProps {
  file: GedcomFile;
  parentSets: ParentSet[];
  subjectName: SubjectName;
  onChoose: (parentSetIndex: number) => void;
  onBack: () => void;
}

/** Asks which of the storyteller's sets of parents the tree shows. */
export function ParentsStep({
  file,
  parentSets,
  subjectName,
  onChoose,
  onBack,
}: ParentsStepProps): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState(
    getDefaultSetIndex(parentSets),
  );
  usePreventRemove(true, onBack);
  const formatNames = (set: ParentSet): string =>
    joinWithAnd(
      listParentIds(set).flatMap(
        id => file.people.find(person => person.id === id)?.name ?? [],
      ),
    );
  return (
    <>
      <StackHeader title="Import a tree" />
      <ScreenBody>
        <StepIntro
          icon={UsersRound}
          title="Which parents should the tree show?"
          message={`The tree holds two parents. The other names are kept in ${formatPossessive(subjectName)} note.`}
        />
        <ListGroup>
          {parentSets.map((set, index) => (
            <ChoiceRow
              key={index}
              title={formatNames(set)}
              subtitle={`${upperFirst(set.pedigree)} ${set.links.length > 1 ? 'parents' : 'parent'}`}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </ListGroup>
      </ScreenBody>
      <ScreenFooter>
        <Button label="Continue" onPress={() => onChoose(selectedIndex)} />
      </ScreenFooter>
    </>
  );
}
