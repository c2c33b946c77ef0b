import { useQuery } from '@tanstack/react-query';
import {
  setSearchable,
  type SearchableChange,
} from '@/lib/search/set-searchable';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

/** Returns undefined until the phone has answered. */
export function useIsSystemIndexAvailable(): boolean | undefined {
  const { systemIndex } = useServices();
  return useQuery({
    queryKey: ['isSystemIndexAvailable'],
    queryFn: () => systemIndex.isAvailable(),
  }).data;
}

export function useSetSearchable(): (change: SearchableChange) => void {
  const services = useServices();
  return useMutation({
    mutationFn: (change: SearchableChange) => setSearchable(services, change),
  }).mutate;
}
