import type { Moment } from '@/domain/moment';
import type { ShareCardDesign } from '@/domain/share-card';
import type { AssetReader } from '@/services/file-system';
import type { ShareCardLayout } from './layout-share-card';

type LayoutCard = (moment: Moment, design: ShareCardDesign) => ShareCardLayout;

/** The font parser and the line breaker are large, so they load on first use. */
export async function loadCardLayout(
  assetReader: AssetReader,
): Promise<LayoutCard> {
  const { loadTextMeasurer } = await import('./measure-card-text');
  const { layoutShareCard } = await import('./layout-share-card');
  const measureText = await loadTextMeasurer(assetReader);
  return (moment, design) => layoutShareCard(moment, design, measureText);
}
