import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PlacementKind } from '@/domain/family/placement';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import type { MomentPreset } from '@/domain/moment-form';
import type { ImportedPhoto } from '@/domain/photo';
import type { PrintOrder } from '@/domain/print-order';
import type { Prompt } from '@/domain/prompts/prompts';
import type { ShareSource } from '@/lib/shared-photos/receive-photos';
import type { SignInProvider } from '@/services/authenticator';
import type { PickedPhoto } from '@/services/photos';

export type TabParams = {
  Timeline: undefined;
  /** Centers the tree on `personId`, and opens their sheet unless `isSheetOpen` is false. */
  Family: { personId: string; isSheetOpen?: boolean } | undefined;
  Search: undefined;
  Settings: undefined;
};

export type StackParams = {
  Recovery: undefined;
  FoundPhotos: undefined;
  CloudCheck: undefined;
  Cloud: undefined;
  ConnectServer: undefined;
  JoinServer: { serverUrl: string } | undefined;
  EarlierVersions: { ownerId: string };
  Welcome: undefined;
  SignIn: { storyName: string; provider: SignInProvider };
  Stories: undefined;
  Categories: undefined;
  RecentlyDeleted: undefined;
  About: undefined;
  Backup: undefined;
  Restore: undefined;
  SendMoments: undefined;
  /** `fileUrl` is a file with which the system opened the app. */
  ReceiveMoments: { fileUrl: string } | undefined;
  AskRelative: { momentId: string } | { prompt: Prompt };
  SharedPhotos: ShareSource;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Storybook: undefined;
  Overview: undefined;
  PrintCover: {
    order: PrintOrder;
    volumeIndex: number;
    includesPrivate: boolean;
  };
  MomentDetail: { momentId: string };
  /** Edits the moment or the draft with `momentId`, or starts a new one under that id. */
  MomentEditor: { momentId: string; preset?: MomentPreset };
  /** Edits the narration or the draft with `narrationId`, or starts a new one under that id. */
  NarrationEditor: { momentId: string; narrationId: string };
  /** With `isRecovery`, Finish leads on to the moment instead of back. */
  Recording: { momentId: string; isRecovery?: boolean };
  PhotoImport: undefined;
  /** Resumes the story's scan session, after adding `pickedPhotos` to it. */
  OldPrints: { pickedPhotos: PickedPhoto[] } | undefined;
  /** Without `prompt`, asks the first open question. Null when none is left. */
  Interview: { prompt?: Prompt | null } | undefined;
  Prompts: { currentPromptId?: string };
  PersonEditor:
    | { mode: 'self'; isOwnLife: boolean }
    | { mode: 'unconnected' }
    | {
        mode: 'relative';
        anchorId: string;
        kind?: PlacementKind;
        /** Someone already in the story, to link instead of adding a new person. */
        linkedPersonId?: string;
      }
    | { mode: 'edit'; personId: string };
  GedcomImport: undefined;
  Person: { personId: string };
  /** Without `otherId`, the screen first asks who the other person is. */
  MergePeople: { personId: string; otherId?: string };
  PersonMoments: { personId: string };
  PhotoViewer: { momentId: string; photoIndex: number };
  /** Opened by `useAdjustPhoto`, which receives the result. */
  AdjustPhoto: { photo: ImportedPhoto };
  /** Opened by `useCropPortrait`. Without `photo`, the screen first offers the story's photos. */
  CropPortrait: { personId: string; photo?: ImportedPhoto };
  SystemSearch: undefined;
  /** Open it with `useOpenChecklist`. */
  MomentChecklist: undefined;
  PresentSetup: undefined;
  Slideshow: MomentSelection;
  Video: { selection: MomentSelection; isSingleMoment: boolean };
  ShareCard: { momentId: string; includesPrivate: boolean };
  MomentMap: { momentId: string };
  LifeMap: undefined;
  PlaceMoments: { momentIds: string[] };
};

export type StackScreenProps<Route extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Route>;

declare global {
  // React Navigation types useNavigation through this namespace and interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
