import { useQuery } from '@tanstack/react-query';
import { loadTextMeasurer } from '@/lib/share-card/measure-card-text';
import type { MeasureText } from '@/lib/storybook/layout/page';
import { useServices } from '../use-services';

/** Returns undefined while the fonts load. */
export function useTextMeasurer(): MeasureText | undefined {
  const { assetReader } = useServices();
  return useQuery({
    queryKey: ['textMeasurer'],
    queryFn: () => loadTextMeasurer(assetReader),
  }).data;
}
