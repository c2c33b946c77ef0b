import List from 'lucide-react-native/icons/list';
import Network from 'lucide-react-native/icons/network';
import type { ReactNode } from 'react';
import { formatFamilySize } from '@/domain/family/person-text';
import type { FamilyDetails } from '@/hooks/family/use-family';
import type { FamilyView } from '@/hooks/family/use-family-view';
import { Button } from '../ui/Button';
import { TabHeader } from '../ui/TabHeader';
import { MissingSelfCallout } from './EmptyFamily';
import { FamilyMenu } from './FamilyMenu';
import { DuplicateCallout } from './merge/DuplicateCallout';

interface FamilyHeaderProps {
  family: FamilyDetails;
  view: FamilyView;
  hasPeople: boolean;
}

/** The tab's title, buttons and callouts. */
export function FamilyHeader({
  family: { graph, subjectName },
  view,
  hasPeople,
}: FamilyHeaderProps): ReactNode {
  return (
    <>
      <TabHeader
        title="Family"
        subtitle={hasPeople ? formatFamilySize(graph) : undefined}
      >
        {hasPeople && (
          <Button
            variant="outline"
            size="compact"
            className="gap-1.5 px-3"
            icon={view.isList ? Network : List}
            label={view.isList ? 'Tree' : 'List'}
            accessibilityLabel={
              view.isList ? 'Show as a tree' : 'Show as a list'
            }
            onPress={view.toggleList}
          />
        )}
        <FamilyMenu
          selfId={graph.self?.person.id}
          subjectName={subjectName}
          hasPeople={hasPeople}
        />
      </TabHeader>
      {hasPeople && !graph.self && <MissingSelfCallout />}
      {graph.self && <DuplicateCallout graph={graph} />}
    </>
  );
}
