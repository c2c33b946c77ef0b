import { createWordVectorEmbedder } from '@/lib/search/word-vector-embedder';
import type { AssetReader } from '@/services/file-system';
import type { ImageProcessor } from '@/services/photos';
import type { Services } from '@/services/services';
import { DATABASE_DIRECTORY } from '../device-directories';
import { StandInShareInbox } from '../stand-in-share-inbox';
import { createRemoteService } from './remote-device';
import {
  previewAuthenticator,
  previewBilling,
  previewDeviceLock,
} from './stand-ins/account';
import { createRemoteArchiver } from './stand-ins/archiver';
import {
  createBrowserAudioPlayer,
  createBrowserAudioProcessor,
  scriptedTranscriber,
} from './stand-ins/audio';
import { CanvasBlurhashView } from './stand-ins/CanvasBlurhashView';
import { CanvasExportableSvg } from './stand-ins/CanvasExportableSvg';
import { CanvasPdfView } from './stand-ins/CanvasPdfView';
import {
  browserConnectivity,
  createBrowserSecureStorage,
} from './stand-ins/cloud';
import {
  createBrowserCamera,
  createBrowserFileExporter,
  createBrowserFilePicker,
  createBrowserPhotoPicker,
} from './stand-ins/file-dialogs';
import { createRemoteFileSystem } from './stand-ins/file-system';
import {
  createBrowserMusicPlayer,
  createBrowserScreenWake,
} from './stand-ins/slideshow';
import { browserMessageSharer } from './stand-ins/message-sharer';
import { createBrowserNotifier } from './stand-ins/notifier';
import { createRemoteSqlDriver } from './stand-ins/sql-driver';
import {
  createBrowserLinkSource,
  createBrowserSystemIndex,
} from './stand-ins/system-search';
import { createTownPlaceSearch } from './stand-ins/place-search';
import { createBrowserVideoEncoder } from './stand-ins/video/video-encoder';
import { createBrowserVoiceRecorder } from './stand-ins/voice-recorder';

export function createPreviewServices(deviceId: string): Services {
  const assetReader = createRemoteService<AssetReader>(
    deviceId,
    'assetReader',
    ['readAsset'],
  );
  const fileSystem = createRemoteFileSystem(deviceId);
  return {
    archiver: createRemoteArchiver(deviceId),
    assetReader,
    audioPlayer: createBrowserAudioPlayer(fileSystem),
    audioProcessor: createBrowserAudioProcessor(fileSystem),
    authenticator: previewAuthenticator,
    // A browser keeps a hidden tab running.
    backgroundTask: { runTask: operation => operation() },
    billing: previewBilling,
    BlurhashView: CanvasBlurhashView,
    camera: createBrowserCamera(fileSystem),
    clock: { getTime: () => Date.now() },
    connectivity: browserConnectivity,
    databaseDirectory: DATABASE_DIRECTORY,
    embedder: createWordVectorEmbedder(assetReader),
    deviceLock: previewDeviceLock,
    ExportableSvg: CanvasExportableSvg,
    fileExporter: createBrowserFileExporter(fileSystem),
    filePicker: createBrowserFilePicker(fileSystem),
    fileSystem,
    iCloudDrive: null,
    imageProcessor: createRemoteService<ImageProcessor>(
      deviceId,
      'imageProcessor',
      ['resizeImage', 'transformImage', 'readPixels', 'encodeBlurhash'],
    ),
    launchScreen: {
      hide: () => {
        document.getElementById('launch-screen')?.remove();
        return Promise.resolve();
      },
    },
    linkSource: createBrowserLinkSource(),
    messageSharer: browserMessageSharer,
    musicPlayer: createBrowserMusicPlayer(fileSystem),
    notifier: createBrowserNotifier(),
    openSqlDriver: fileName =>
      Promise.resolve(createRemoteSqlDriver(deviceId, fileName)),
    PdfView: CanvasPdfView,
    photoPicker: createBrowserPhotoPicker(fileSystem),
    secureStorage: createBrowserSecureStorage(deviceId),
    placeSearch: createTownPlaceSearch(assetReader),
    screenWake: createBrowserScreenWake(),
    shareInbox: new StandInShareInbox(fileSystem),
    speechTranscriber: scriptedTranscriber,
    systemIndex: createBrowserSystemIndex(),
    videoEncoder: createBrowserVideoEncoder(fileSystem),
    voiceRecorder: createBrowserVoiceRecorder(fileSystem),
  };
}
