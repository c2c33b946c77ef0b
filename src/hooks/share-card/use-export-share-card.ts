import type { UseMutationResult } from '@tanstack/react-query';
import { exportShareCard } from '@/lib/share-card/export-share-card';
import type { SvgExporter } from '@/services/exportable-svg';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export function useExportShareCard(
  title: string,
): UseMutationResult<void, Error, SvgExporter> {
  const services = useServices();
  return useMutation({
    mutationFn: (exporter: SvgExporter) =>
      exportShareCard(services, exporter, title),
  });
}
