import type { Archiver } from './archiver';
import type { Authenticator } from './authenticator';
import type { BackgroundTask } from './background-task';
import type { Billing } from './billing';
import type { Connectivity, ICloudDrive, SecureStorage } from './cloud';
import type { Clock, LaunchScreen } from './device';
import type { DeviceLock } from './device-lock';
import type { ExportableSvg } from './exportable-svg';
import type { FileExporter, FilePicker } from './file-exchange';
import type { AssetReader, FileSystem } from './file-system';
import type { LinkSource } from './link-source';
import type { MessageSharer } from './message-sharer';
import type { MusicPlayer } from './music-player';
import type { Notifier } from './notifier';
import type { PdfView } from './pdf-view';
import type {
  BlurhashView,
  Camera,
  ImageProcessor,
  PhotoPicker,
} from './photos';
import type { PlaceSearch } from './place-search';
import type { ScreenWake } from './screen-wake';
import type { Embedder, SystemIndex } from './search';
import type { ShareInbox } from './share-inbox';
import type { OpenSqlDriver } from './sql-driver';
import type { VideoEncoder } from './video-encoder';
import type {
  AudioPlayer,
  AudioProcessor,
  SpeechTranscriber,
  VoiceRecorder,
} from './voice';

/** Everything that touches the platform. Each entry point passes its own to App. */
export interface Services {
  archiver: Archiver;
  assetReader: AssetReader;
  audioPlayer: AudioPlayer;
  audioProcessor: AudioProcessor;
  authenticator: Authenticator;
  backgroundTask: BackgroundTask;
  billing: Billing;
  BlurhashView: BlurhashView;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  /** The path, for `fileSystem`, of the directory in which `openSqlDriver` opens files. */
  databaseDirectory: string;
  embedder: Embedder;
  deviceLock: DeviceLock;
  ExportableSvg: ExportableSvg;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  /** Null on a platform without iCloud. */
  iCloudDrive: ICloudDrive | null;
  imageProcessor: ImageProcessor;
  launchScreen: LaunchScreen;
  linkSource: LinkSource;
  messageSharer: MessageSharer;
  musicPlayer: MusicPlayer;
  notifier: Notifier;
  openSqlDriver: OpenSqlDriver;
  PdfView: PdfView;
  photoPicker: PhotoPicker;
  placeSearch: PlaceSearch;
  secureStorage: SecureStorage;
  screenWake: ScreenWake;
  shareInbox: ShareInbox;
  speechTranscriber: SpeechTranscriber;
  systemIndex: SystemIndex;
  videoEncoder: VideoEncoder;
  voiceRecorder: VoiceRecorder;
}
