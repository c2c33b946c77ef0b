import { xor } from 'es-toolkit';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatCaptionDate } from '@/domain/dates';
import { getShortName } from '@/domain/family/person-text';
import type { Person } from '@/domain/person';
import { formatCount, joinDetails } from '@/domain/text';
import { useMentions, useTagPerson } from '@/hooks/family/use-mentions';
import { Button } from '../../ui/Button';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

/** A sheet's content is not virtualized. The rest follow as these are tagged. */
const MAX_ROW_COUNT = 40;

/** Offers to tag the moments whose words name `person`. */
export function MentionsRow({ person }: { person: Person }): ReactNode {
  const mentions = useMentions(person);
  const [isOpen, setIsOpen] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const tagPerson = useTagPerson(person.id, () => {
    setIsOpen(false);
    setSelectedIds([]);
  });
  const name = getShortName(person);
  const shownMentions = mentions.slice(0, MAX_ROW_COUNT);
  if (mentions.length === 0) return null;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Tag}
          title={`${formatCount(mentions.length, 'moment mentions', 'moments mention')} ${name}`}
          subtitle="Add them to this page"
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Was ${name} there?`}
      >
        <View className="-my-2 flex-row items-center justify-between">
          <Text variant="secondary" className="shrink">
            Tick the ones to add.
          </Text>
          <Button
            label="Tick all"
            variant="text"
            size="compact"
            className="-mr-4"
            onPress={() =>
              setSelectedIds(shownMentions.map(({ moment }) => moment.id))
            }
          />
        </View>
        <ListGroup>
          {shownMentions.map(({ moment, snippet }) => (
            <ChoiceRow
              key={moment.id}
              role="checkbox"
              title={moment.title}
              subtitle={joinDetails([formatCaptionDate(moment), snippet])}
              isSelected={selectedIds.includes(moment.id)}
              onPress={() => setSelectedIds(xor(selectedIds, [moment.id]))}
            />
          ))}
        </ListGroup>
        <Button
          label={
            selectedIds.length > 0
              ? `Add ${name} to ${formatCount(selectedIds.length, 'moment')}`
              : `Add ${name}`
          }
          isDisabled={selectedIds.length === 0}
          onPress={() => tagPerson(selectedIds)}
        />
      </Sheet>
    </>
  );
}
