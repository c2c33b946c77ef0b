import type { Moment } from '@/domain/moment';
import type { ShareCardDesign } from '@/domain/share-card';
import type { AssetReader } from '@/services/file-system';
import { layoutShareCard, type ShareCardLayout } from './layout-share-card';
import { loadTextMeasurer } from './measure-card-text';

type LayoutCard = (moment: Moment, design: ShareCardDesign) => ShareCardLayout;

export async function loadCardLayout(
  assetReader: AssetReader,
): Promise<LayoutCard> {
  const measureText = await loadTextMeasurer(assetReader);
  return (moment, design) => layoutShareCard(moment, design, measureText);
}
