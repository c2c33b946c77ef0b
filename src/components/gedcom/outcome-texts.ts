import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { GENERATION_LIMIT_MESSAGE } from '@/domain/family/validate-relation';
import type { ImportOutcome } from '@/domain/gedcom/plan-import';
import { FREE_LIMITS } from '@/domain/limits';

export const OUTCOME_TEXTS: Record<
  ImportOutcome,
  { icon: LucideIcon; title: string; message: string }
> = {
  added: {
    icon: UserRoundPlus,
    title: 'Will be added',
    message: 'These people will join your tree.',
  },
  alreadyInTree: {
    icon: UserRoundCheck,
    title: 'Already in your tree',
    message: 'Their details stay as you have them.',
  },
  overLimit: {
    icon: Sparkles,
    title: 'Need Premium',
    message: `A free tree holds ${FREE_LIMITS.people} people, so your closest relatives come first.`,
  },
  beyondGenerations: {
    icon: History,
    title: 'Beyond seven generations',
    message: `${GENERATION_LIMIT_MESSAGE} These people are outside them, or related to you only through someone who is.`,
  },
  unconnected: {
    icon: Unlink,
    title: 'Not linked to you',
    message: 'Nothing in the file links these people to you.',
  },
};
