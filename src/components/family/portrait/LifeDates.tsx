import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Flower from 'lucide-react-native/icons/flower-2';
import type { ReactNode } from 'react';
import { formatAgeAtDeath } from '@/domain/family/ages';
import { formatDateInSentence } from '@/domain/family/person-text';
import type { Person } from '@/domain/person';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRowLayout } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function LifeDates({ person }: { person: Person }): ReactNode {
  const { birth, birthPlace, death, isDeceased } = person;
  const hasBirthRow = birth !== null || Boolean(birthPlace);
  const hasDeathRow = death !== null || isDeceased;
  if (!hasBirthRow && !hasDeathRow) return null;
  return (
    <ListGroup>
      {hasBirthRow && (
        <LifeEventRow
          icon={Baby}
          verb="Born"
          date={birth && formatDateInSentence(birth)}
          detail={birthPlace}
        />
      )}
      {hasDeathRow && (
        <LifeEventRow
          icon={Flower}
          verb="Died"
          date={death && formatDateInSentence(death)}
          detail={death ? formatAgeAtDeath(person) : 'date not known'}
        />
      )}
    </ListGroup>
  );
}

interface LifeEventRowProps {
  icon: LucideIcon;
  verb: string;
  date: string | null;
  detail: string | null;
}

function LifeEventRow({
  icon,
  verb,
  date,
  detail,
}: LifeEventRowProps): ReactNode {
  return (
    <ListRowLayout leading={<IconTile icon={icon} />}>
      <Text className="flex-1 py-2.5">
        {date ? `${verb} ${date}` : verb}
        {detail ? <Text variant="secondary">{`\u00a0· ${detail}`}</Text> : null}
      </Text>
    </ListRowLayout>
  );
}
