import { useNavigation } from '@react-navigation/native';
import { listSelectedIds } from '@/db/repositories/moment-selection';
import { countMoments } from '@/db/repositories/moments';
import { moments, photos } from '@/db/schema/records';
import { ALL_MOMENTS } from '@/domain/moment-selection/id-scope';
import type { IdScope } from '@/domain/moment-selection/scope';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import {
  useMomentChecklistStore,
  type ChecklistRequest,
} from '@/stores/moment-checklist-store';
import { useDatabaseQuery } from '../use-database-query';

export function useOpenChecklist(): (request: ChecklistRequest) => void {
  const navigation = useNavigation();
  return request => {
    useMomentChecklistStore.setState({ request });
    navigation.navigate('MomentChecklist');
  };
}

/** Reads the story's number of moments, and `selection` as an equivalent IdScope. */
export function useChecklistData(
  selection: MomentSelection,
): { rowCount: number; initialScope: IdScope } | undefined {
  return useDatabaseQuery({
    key: ['momentChecklist', selection],
    tables: [moments, photos],
    read: async connection => ({
      rowCount: await countMoments(connection, { storyId: selection.storyId }),
      initialScope: findIdScope(selection) ?? {
        kind: 'moments' as const,
        momentIds: await listSelectedIds(connection, selection),
      },
    }),
  }).data;
}

function findIdScope({
  scope,
  requiresPhoto,
}: MomentSelection): IdScope | null {
  if (requiresPhoto) return null;
  if (scope.kind === 'all') return ALL_MOMENTS;
  return 'momentIds' in scope ? scope : null;
}
