import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Images from 'lucide-react-native/icons/images';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MapIcon from 'lucide-react-native/icons/map';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { formatLifeMapTitle, formatPossessive } from '@/domain/family/subject';
import { useSubjectName } from '@/hooks/family/use-people';
import { MoreMenu } from '../ui/MoreMenu';

export function TimelineMenu({
  hasMoments,
}: {
  hasMoments: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const subjectName = useSubjectName();

  return (
    <MoreMenu
      title={upperFirst(`${formatPossessive(subjectName)} story`)}
      tiles={{
        title: `Add to ${formatPossessive(subjectName)} story`,
        items: [
          {
            title: 'Questions',
            description: 'Answer aloud or in writing',
            icon: Mic,
            onPress: () => navigation.navigate('Interview'),
          },
          {
            title: 'Add from your photos',
            description: 'Grouped into moments',
            icon: Images,
            onPress: () => navigation.navigate('PhotoImport'),
          },
          {
            title: 'Old prints',
            description: 'Scan several at once',
            icon: ScanLine,
            onPress: () => navigation.navigate('OldPrints'),
          },
          {
            title: 'From a relative',
            description: 'Their memories and photos',
            icon: MailOpen,
            onPress: () => navigation.navigate('ReceiveMoments'),
          },
        ],
      }}
      itemsTitle={hasMoments ? 'Make something' : undefined}
      items={[
        hasMoments && {
          title: 'Slideshow',
          icon: Play,
          onPress: () => navigation.navigate('PresentSetup'),
        },
        hasMoments && {
          title: 'Make a storybook',
          icon: BookOpen,
          onPress: () => navigation.navigate('Storybook'),
        },
        hasMoments && {
          title: 'Send moments to a relative',
          icon: Send,
          onPress: () => navigation.navigate('SendMoments'),
        },
        hasMoments && {
          title: formatLifeMapTitle(subjectName),
          icon: MapIcon,
          onPress: () => navigation.navigate('LifeMap'),
        },
        {
          title: 'Edit categories',
          icon: Bookmark,
          onPress: () => navigation.navigate('Categories'),
        },
      ]}
    />
  );
}
