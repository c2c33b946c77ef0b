import { useNavigation } from '@react-navigation/native';
import {
  listPrivateIds,
  listSelectedIds,
} from '@/db/repositories/moment-selection';
import { listDecades } from '@/db/repositories/timeline';
import { moments, photos } from '@/db/schema/records';
import { ALL_MOMENTS } from '@/domain/moment-selection/id-scope';
import type { IdScope } from '@/domain/moment-selection/scope';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import type { DecadeSummary } from '@/domain/timeline';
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

export interface ChecklistData {
  decades: DecadeSummary[];
  privateIds: string[];
  /** Holds the same moments as the selection. */
  initialScope: IdScope;
}

export function useChecklistData(
  selection: MomentSelection,
): ChecklistData | undefined {
  const { storyId } = selection;
  return useDatabaseQuery({
    key: ['momentChecklist', selection],
    tables: [moments, photos],
    read: async connection => ({
      decades: await listDecades(connection, { storyId }),
      privateIds: await listPrivateIds(connection, storyId),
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
