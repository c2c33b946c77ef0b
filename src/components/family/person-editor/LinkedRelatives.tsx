import { upperFirst } from 'es-toolkit';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import {
  listChildTerms,
  listParentTerms,
  listPartnerTerms,
} from '@/domain/family/close-kinship';
import type { FamilyNode, RelationLink } from '@/domain/family/graph';
import { getShortName } from '@/domain/family/person-text';
import { listNodeLinks } from '@/domain/family/links';
import type { Person } from '@/domain/person';
import type { FamilyDetails } from '@/hooks/family/use-family';
import {
  useQualifyLink,
  useUnlinkRelative,
} from '@/hooks/family/use-person-actions';
import { useSheetSelection } from '@/hooks/use-sheet-selection';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { PersonAvatar } from '../PersonAvatar';
import { QualifierField } from './QualifierField';

interface LinkedRelative {
  relative: Person;
  term: string;
  link: RelationLink;
}

/** Lists a person's links. A change to one takes effect at once, without Save. */
export function LinkedRelatives({
  family,
  node,
}: {
  family: FamilyDetails;
  node: FamilyNode;
}): ReactNode {
  const unlinkRelative = useUnlinkRelative(node.person);
  const qualifyLink = useQualifyLink(node.person.storyId);
  const { item: selectedId, open, sheetProps } = useSheetSelection<string>();
  const entries = listLinkedRelatives(node);
  const selected = entries.find(({ relative }) => relative.id === selectedId);
  const renderRow = (
    { relative, term }: LinkedRelative,
    onPress?: () => void,
  ): ReactNode => (
    <ListRow
      key={`${term} ${relative.id}`}
      title={relative.name}
      subtitle={upperFirst(term)}
      leading={
        <PersonAvatar
          person={relative}
          portrait={family.portraits[relative.id]}
          size={40}
        />
      }
      onPress={onPress}
    />
  );
  if (entries.length === 0) return null;

  return (
    <>
      <ListGroup
        title="Linked to"
        footer="Tap a name to mark a marriage, a separation or an adoption, or to unlink. Brothers and sisters are linked through their parents."
      >
        {entries.map(entry => renderRow(entry, () => open(entry.relative.id)))}
      </ListGroup>
      {selected && (
        <Sheet
          {...sheetProps}
          title={`${getShortName(node.person)} and ${getShortName(selected.relative)}`}
        >
          <ListGroup>
            {renderRow(selected)}
            <QualifierField
              kind={selected.link.kind === 'partner' ? 'partner' : 'parent'}
              value={selected.link.qualifier ?? null}
              onChange={qualifier =>
                qualifyLink({ ...selected.link, qualifier })
              }
            />
          </ListGroup>
          <Button label="Done" onPress={sheetProps.onClose} />
          <Button
            label="Unlink"
            accessibilityLabel={`Unlink ${selected.relative.name}`}
            icon={Unlink}
            variant="destructiveText"
            className="mt-4 self-center"
            size="compact"
            onPress={() => {
              sheetProps.onClose();
              unlinkRelative(selected);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function listLinkedRelatives(node: FamilyNode): LinkedRelative[] {
  const links = listNodeLinks(node);
  return [
    ...listParentTerms(node),
    ...listPartnerTerms(node),
    ...listChildTerms(node),
  ].flatMap(([{ person }, term], index) => {
    const link = links[index];
    return link ? { relative: person, term, link } : [];
  });
}
