// The libraries' codegen specifications. Their package exports hide these declaration files.
export type { Spec as OpSqliteSpec } from '../../node_modules/@op-engineering/op-sqlite/lib/typescript/src/NativeOPSQLite';
export type { Spec as AsyncStorageSpec } from '../../node_modules/@react-native-async-storage/async-storage/lib/typescript/native-module/NativeAsyncStorage';
export type { Spec as NetInfoSpec } from '../../node_modules/@react-native-community/netinfo/lib/typescript/src/internal/NativeRNCNetInfo';
export type { Spec as DocumentPickerSpec } from '../../node_modules/@react-native-documents/picker/lib/typescript/src/spec/NativeDocumentPicker';
export type { Spec as BlurhashSpec } from '../../node_modules/react-native-blurhash/lib/typescript/specs/NativeBlurhashModule';
export type { Spec as BootSplashSpec } from '../../node_modules/react-native-bootsplash/dist/typescript/module/specs/NativeRNBootSplash';
export type { Spec as GestureHandlerSpec } from '../../node_modules/react-native-gesture-handler/lib/typescript/specs/NativeRNGestureHandlerModule';
export type { Spec as KeyboardControllerSpec } from '../../node_modules/react-native-keyboard-controller/lib/typescript/specs/NativeKeyboardController';
export type { Spec as KeychainSpec } from '../../node_modules/react-native-keychain/lib/typescript/NativeKeychainManager';
export type { Spec as NotifyKitSpec } from '../../node_modules/react-native-notify-kit/dist/specs/NativeNotifeeModule';
export type { Spec as QuickBase64Spec } from '../../node_modules/react-native-quick-base64/lib/typescript/src/NativeQuickBase64';
export type { Spec as ShareSpec } from '../../node_modules/react-native-share/lib/typescript/codegenSpec/NativeRNShare';
export type { Spec as ZipArchiveSpec } from '../../node_modules/react-native-zip-archive/specs/NativeZipArchive';
