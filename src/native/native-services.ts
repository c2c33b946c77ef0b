import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import { createWordVectorEmbedder } from '@/lib/search/word-vector-embedder';
import type { Services } from '@/services/services';
import { audioPlayer } from './audio-player';
import { authenticator } from './authenticator';
import { backgroundTask } from './background-task';
import { createBilling } from './billing';
import { archiver } from './archiver';
import { BlurhashView } from './BlurhashView';
import { camera } from './camera';
import { connectivity, iCloudDrive, secureStorage } from './cloud';
import { ExportableSvg } from './ExportableSvg';
import { deviceLock } from './device-lock';
import { fileExporter, filePicker } from './file-exchange';
import { assetReader, fileSystem } from './file-system';
import { imageProcessor } from './image-processor';
import { createLinkSource } from './link-source';
import { messageSharer } from './message-sharer';
import { musicPlayer } from './music-player';
import { createNotifier } from './notifier';
import { PdfView } from './PdfView';
import { createPhotoPicker } from './photo-picker';
import { placeSearch } from './place-search';
import { screenWake } from './screen-wake';
import { shareInbox } from './share-inbox';
import { databaseDirectory, openSqlDriver } from './sql-driver';
import { systemIndex } from './system-index';
import { encodeVideo } from './video-encoder';
import { audioProcessor, speechTranscriber, voiceRecorder } from './voice';

export function createNativeServices(): Services {
  const flagStore = createAsyncStorage('flags');
  return {
    archiver,
    assetReader,
    audioPlayer,
    audioProcessor,
    authenticator,
    backgroundTask,
    billing: createBilling(flagStore),
    BlurhashView,
    camera,
    clock: { getTime: () => Date.now() },
    connectivity,
    databaseDirectory,
    deviceLock,
    embedder: createWordVectorEmbedder(assetReader),
    ExportableSvg,
    fileExporter,
    filePicker,
    fileSystem,
    iCloudDrive,
    imageProcessor,
    launchScreen: { hide: () => BootSplash.hide({ fade: true }) },
    linkSource: createLinkSource(),
    messageSharer,
    musicPlayer,
    notifier: createNotifier(),
    openSqlDriver,
    PdfView,
    photoPicker: createPhotoPicker(flagStore),
    placeSearch,
    secureStorage,
    screenWake,
    shareInbox,
    speechTranscriber,
    systemIndex,
    // Metro evaluates the module at the first call, which keeps it out of launch.
    videoEncoder: { encodeVideo: (...args) => encodeVideo(...args) },
    voiceRecorder,
  };
}
