import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openDatabase } from '@/db/database';
import { DATABASE_FILE_NAME } from '@/services/sql-driver';
import { createNodeAudioProcessor } from '../../dev/node/audio-processor';
import { resolveDevicePath } from '../../dev/node/file-system';
import { createNodeServices } from '../../dev/node/node-services';
import { StandInShareInbox } from '../../dev/stand-in-share-inbox';
import { FakeAuthenticator } from '../fakes/fake-authenticator';
import { FakeBackgroundTask } from '../fakes/fake-background-task';
import { FakeBilling } from '../fakes/fake-billing';
import { FakeCamera } from '../fakes/fake-camera';
import { FakeClock } from '../fakes/fake-clock';
import {
  FakeConnectivity,
  FakeSecureStorage,
} from '../fakes/fake-cloud-services';
import { FakeDeviceLock } from '../fakes/fake-device-lock';
import { createFakeExportableSvg } from '../fakes/fake-exportable-svg';
import { FakeFileExporter, FakeFilePicker } from '../fakes/fake-file-exchange';
import { FakeLinkSource } from '../fakes/fake-link-source';
import { FakeMessageSharer } from '../fakes/fake-message-sharer';
import { FakeNotifier } from '../fakes/fake-notifier';
import { FakePhotoPicker } from '../fakes/fake-photo-picker';
import { FakePlaceSearch } from '../fakes/fake-place-search';
import { FakeMusicPlayer, FakeScreenWake } from '../fakes/fake-slideshow';
import { FakeSystemIndex } from '../fakes/fake-system-index';
import { FakeVideoEncoder } from '../fakes/fake-video-encoder';
import {
  FakeAudioPlayer,
  FakeSpeechTranscriber,
  FakeVoiceRecorder,
} from '../fakes/fake-voice';
import { addCleanup } from './cleanups';
import { createEmptyDatabase } from './empty-database';
import { trackFileCalls } from './track-file-calls';

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'heartwood-test-'));
  addCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** A phone with real SQLite and real files, and fakes for everything else. */
export async function createTestServices(
  rootDirectory = createTemporaryDirectory(),
) {
  const nodeServices = createNodeServices(rootDirectory);
  const { fileSystem, waitUntilIdle } = trackFileCalls(nodeServices.fileSystem);
  const voiceRecorder = new FakeVoiceRecorder(fileSystem);
  const services = {
    ...nodeServices,
    audioPlayer: new FakeAudioPlayer(),
    audioProcessor: createNodeAudioProcessor(
      devicePath => resolveDevicePath(rootDirectory, devicePath),
      () => voiceRecorder.level,
    ),
    authenticator: new FakeAuthenticator(),
    backgroundTask: new FakeBackgroundTask(),
    billing: new FakeBilling(),
    BlurhashView: () => null,
    camera: new FakeCamera(fileSystem),
    clock: new FakeClock(),
    connectivity: new FakeConnectivity(),
    deviceLock: new FakeDeviceLock(),
    ExportableSvg: createFakeExportableSvg(fileSystem),
    fileSystem,
    fileExporter: new FakeFileExporter(fileSystem),
    filePicker: new FakeFilePicker(fileSystem),
    iCloudDrive: null,
    launchScreen: { hide: async () => {} },
    linkSource: new FakeLinkSource(),
    messageSharer: new FakeMessageSharer(),
    musicPlayer: new FakeMusicPlayer(),
    notifier: new FakeNotifier(),
    PdfView: () => null,
    photoPicker: new FakePhotoPicker(fileSystem),
    secureStorage: new FakeSecureStorage(),
    placeSearch: new FakePlaceSearch(),
    screenWake: new FakeScreenWake(),
    shareInbox: new StandInShareInbox(fileSystem),
    speechTranscriber: new FakeSpeechTranscriber(),
    systemIndex: new FakeSystemIndex(),
    videoEncoder: new FakeVideoEncoder(fileSystem),
    voiceRecorder,
  };
  await createEmptyDatabase(
    path.join(rootDirectory, services.databaseDirectory, DATABASE_FILE_NAME),
  );
  const database = await openDatabase(services);
  addCleanup(() => database.close());
  addCleanup(waitUntilIdle);
  return { ...services, database, rootDirectory };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
