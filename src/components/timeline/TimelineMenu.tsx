import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import BookOpen from 'lucide-react-native/icons/book-open';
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
            title: 'Old prints',
            description: 'A whole album page at once',
            icon: ScanLine,
            onPress: () => navigation.navigate('OldPrints'),
          },
          {
            title: 'Your photos',
            description: 'Grouped into moments',
            icon: Images,
            onPress: () => navigation.navigate('PhotoImport'),
          },
          {
            title: 'From a relative',
            description: 'Open a file they sent you',
            icon: MailOpen,
            onPress: () => navigation.navigate('ReceiveMoments'),
          },
        ],
      }}
      itemsTitle="Make something"
      items={
        hasMoments
          ? [
              {
                title: 'Present',
                subtitle: 'A slideshow, or a video to send',
                icon: Play,
                onPress: () => navigation.navigate('PresentSetup'),
              },
              {
                title: 'Storybook',
                icon: BookOpen,
                onPress: () => navigation.navigate('Storybook'),
              },
              {
                title: 'Send moments to a relative',
                icon: Send,
                onPress: () => navigation.navigate('SendMoments'),
              },
              {
                title: formatLifeMapTitle(subjectName),
                icon: MapIcon,
                onPress: () => navigation.navigate('LifeMap'),
              },
            ]
          : []
      }
    />
  );
}
