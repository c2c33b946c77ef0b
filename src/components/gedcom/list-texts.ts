import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import Link from 'lucide-react-native/icons/link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { formatPossessive, type SubjectName } from '@/domain/family/subject';
import { formatGenerationLimit } from '@/domain/family/validate-relation';
import type { ImportOutcome } from '@/domain/gedcom/plan/plan-import';
import { FREE_LIMITS } from '@/domain/limits';

export type ImportListName = ImportOutcome | 'links';

export function getListTexts(
  subjectName: SubjectName,
): Record<
  ImportListName,
  { icon: LucideIcon; title: string; message: string }
> {
  const subject = subjectName ?? 'you';
  return {
    added: {
      icon: UserRoundPlus,
      title: 'Will be added',
      message:
        'Untick anyone to leave them out, with those linked only through them.',
    },
    links: {
      icon: Link,
      title: 'New links',
      message:
        'Untick any link that is wrong. One that you removed earlier starts unticked.',
    },
    alreadyInTree: {
      icon: UserRoundCheck,
      title: `Already in ${formatPossessive(subjectName)} tree`,
      message: 'What you have written about them stays as it is.',
    },
    leftOut: {
      icon: UserRoundMinus,
      title: 'Left out',
      message:
        'Tick anyone who should be added after all. The moments of a confidential person are Private.',
    },
    overLimit: {
      icon: Sparkles,
      title: 'Need Premium',
      message: `A free tree holds ${FREE_LIMITS.people} people, so the closest relatives come first.`,
    },
    beyondGenerations: {
      icon: History,
      title: 'Beyond seven generations',
      message: `${formatGenerationLimit(subjectName)} These people are outside them, or related only through someone who is.`,
    },
    unconnected: {
      icon: Unlink,
      title: `Not linked to ${subject}`,
      message: `Nobody in the tree links these people to ${subject}. Tick anyone who should be added anyway, such as a friend.`,
    },
  };
}
