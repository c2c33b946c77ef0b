import { Bridge, type RuntimeGlobal } from './bridge';
import { createAsyncStorageModule } from './modules/async-storage';
import { createAudioProcessorModule } from './modules/audio-processor';
import { FakeBackgroundTask } from './modules/background-task';
import { FakeBilling } from './modules/billing';
import { createBlobUtilModule } from './modules/blob-util';
import { createBlurhashModule } from './modules/blurhash';
import { FakeBootSplash } from './modules/boot-splash';
import { FakeCamera } from './modules/camera';
import { FakeDeviceLock } from './modules/device-lock';
import { FakeDocumentPicker } from './modules/document-picker';
import { createFilesModule } from './modules/files';
import { FakeICloudDrive } from './modules/icloud-drive';
import { createImageProcessorModule } from './modules/image-processor';
import { FakeKeychain } from './modules/keychain';
import { FakeNetInfo } from './modules/net-info';
import { createNitroModule } from './modules/nitro';
import { FakeNotifications } from './modules/notifications';
import { createOpSqliteModule } from './modules/op-sqlite';
import { FakePermissions } from './modules/permissions';
import { FakePhotoPicker } from './modules/photo-picker';
import { FakePlaceSearch } from './modules/place-search';
import { quickBase64Module } from './modules/quick-base64';
import { FakeScreenWake } from './modules/screen-wake';
import { FakeShareIntent } from './modules/share-intent';
import { FakeShareSheet } from './modules/share-sheet';
import { FakeSignIn } from './modules/sign-in';
import { FakeSpeechTranscriber } from './modules/speech-transcriber';
import { FakeSystemIndex } from './modules/system-index';
import { FakeVoiceRecorder } from './modules/voice-recorder';
import { createZipArchiveModule } from './modules/zip-archive';
import { createVideoEncoderModule } from './modules/video-encoder';
import { createZipWriterModule } from './modules/zip-writer';
import type { PhoneContext, Platform } from './phone-context';
import { PhoneStorage } from './phone-storage';

/** Native modules by their registered names. Null is a module that the platform lacks. */
export type NativeModules = Record<string, object | null>;

/** The native side of a phone: its disk, and a fake of each service's native module. */
export class FakePhone implements PhoneContext {
  readonly backgroundTask = new FakeBackgroundTask();
  readonly billing = new FakeBilling(this);
  readonly bootSplash = new FakeBootSplash();
  readonly camera = new FakeCamera(this);
  readonly deviceLock = new FakeDeviceLock(this);
  readonly documentPicker = new FakeDocumentPicker(this);
  readonly iCloudDrive = new FakeICloudDrive(this);
  readonly keychain = new FakeKeychain();
  readonly netInfo = new FakeNetInfo(this);
  readonly notifications = new FakeNotifications(this);
  readonly permissions = new FakePermissions();
  readonly photoPicker = new FakePhotoPicker(this);
  readonly placeSearch = new FakePlaceSearch();
  readonly screenWake = new FakeScreenWake();
  readonly shareIntent = new FakeShareIntent();
  readonly shareSheet = new FakeShareSheet(this);
  readonly signIn = new FakeSignIn();
  readonly speechTranscriber = new FakeSpeechTranscriber(this);
  readonly systemIndex = new FakeSystemIndex();
  readonly voiceRecorder = new FakeVoiceRecorder(this);

  /** Each invalid call, uncaught exception and console error so far. */
  readonly problems: string[] = [];
  readonly storage: PhoneStorage;

  private readonly modules: NativeModules;
  private bridge: Bridge | null = null;

  constructor(
    readonly platform: Platform,
    rootDirectory: string,
  ) {
    this.storage = new PhoneStorage(rootDirectory);
    this.modules = this.createModules();
  }

  /** Ends the previous runtime, and connects a new one. */
  connectRuntime(runtimeGlobal: RuntimeGlobal): Bridge {
    this.bridge?.close();
    this.bootSplash.isVisible = true;
    this.bridge = new Bridge(runtimeGlobal, message =>
      this.problems.push(message),
    );
    return this.bridge;
  }

  getBridge(): Bridge {
    if (!this.bridge) throw new Error('connectRuntime has not been called');
    return this.bridge;
  }

  /** Returns what React Native's `nativeModuleProxy` global holds. */
  createModuleProxy(hostModules: NativeModules = {}): NativeModules {
    const bridge = this.getBridge();
    const cachedModules = { ...hostModules };
    return new Proxy(cachedModules, {
      get: (_, name) => {
        if (typeof name === 'symbol') return undefined;
        if (name in cachedModules) return cachedModules[name];
        const module = this.modules[name];
        if (module === undefined) {
          this.problems.push(`native module ${name} has no fake`);
        }
        cachedModules[name] = module ? bridge.wrapObject(name, module) : null;
        return cachedModules[name];
      },
    });
  }

  private createModules(): NativeModules {
    const isIos = this.platform === 'ios';
    return {
      BlurhashModule: createBlurhashModule(this),
      HeartwoodAudioProcessor: createAudioProcessorModule(this),
      HeartwoodBackgroundTask: this.backgroundTask.module,
      HeartwoodBilling: this.billing.module,
      HeartwoodDeviceLock: this.deviceLock.module,
      HeartwoodFiles: createFilesModule(this),
      HeartwoodICloudDrive: isIos ? this.iCloudDrive.module : null,
      HeartwoodImageProcessor: createImageProcessorModule(this),
      HeartwoodPhotoPicker: this.photoPicker.module,
      HeartwoodPlaceSearch: this.placeSearch.module,
      HeartwoodScreenWake: this.screenWake.module,
      HeartwoodShareIntent: isIos ? null : this.shareIntent.module,
      HeartwoodShareSheet: isIos ? null : this.shareSheet.module,
      HeartwoodSignIn: this.signIn.module,
      HeartwoodSpeechTranscriber: this.speechTranscriber.module,
      HeartwoodSystemIndex: this.systemIndex.module,
      HeartwoodVideoEncoder: createVideoEncoderModule(this),
      HeartwoodVoiceRecorder: this.voiceRecorder.module,
      HeartwoodZipWriter: isIos ? null : createZipWriterModule(this),
      ImagePicker: this.camera.module,
      NitroModules: createNitroModule(this),
      NotifeeApiModule: this.notifications.module,
      OPSQLite: createOpSqliteModule(this),
      PermissionsAndroid: isIos ? null : this.permissions.module,
      QuickBase64: quickBase64Module,
      ReactNativeBlobUtil: createBlobUtilModule(this),
      RNAsyncStorage: createAsyncStorageModule(),
      RNBootSplash: this.bootSplash.module,
      RNCNetInfo: this.netInfo.module,
      RNDocumentPicker: this.documentPicker.module,
      RNKeychainManager: this.keychain.module,
      RNShare: this.shareSheet.libraryModule,
      RNZipArchive: createZipArchiveModule(this),
    };
  }
}
