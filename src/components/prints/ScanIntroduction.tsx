import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import type { PictureAdder } from '@/hooks/prints/use-add-pictures';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { PrintLimitCallout } from './PrintLimitCallout';

export function ScanIntroduction({
  adder: { addPictures, isPending },
}: {
  adder: PictureAdder;
}): ReactNode {
  const size = useIsShortWindow() ? 'compact' : 'regular';
  return (
    <>
      <ScreenBody>
        <PrintLimitCallout printCount={1} />
        <EmptyState
          icon={ScanLine}
          title="Open the shoebox"
          message="Photograph up to eight prints at once, or a whole album page. We’ll cut each one out."
        >
          <ListGroup>
            <ListRow icon={LayoutGrid} title="Lay them a little apart" />
            <ListRow icon={Sun} title="Use daylight, without the flash" />
            <ListRow icon={Smartphone} title="Hold the phone above them" />
          </ListGroup>
        </EmptyState>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Take a picture"
          icon={Camera}
          isDisabled={isPending}
          onPress={() => addPictures('camera')}
        />
        <Button
          label="Choose photos or scans"
          icon={Images}
          variant="secondary"
          size={size}
          isDisabled={isPending}
          onPress={() => addPictures('library')}
        />
      </ScreenFooter>
    </>
  );
}
