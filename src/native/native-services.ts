import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import type { Services } from '@/services/services';
import { BlurhashView } from './BlurhashView';
import { fileExporter, filePicker } from './file-exchange';
import { assetReader, fileSystem } from './file-system';
import { imageProcessor } from './image-processor';
import { photoPicker } from './photo-picker';
import { placeSearch } from './place-search';
import { openSqlDriver } from './sql-driver';

export function createNativeServices(): Services {
  return {
    assetReader,
    BlurhashView,
    clock: { getTime: () => Date.now() },
    fileExporter,
    filePicker,
    fileSystem,
    flagStore: createAsyncStorage('flags'),
    imageProcessor,
    launchScreen: { hide: () => BootSplash.hide({ fade: true }) },
    openSqlDriver,
    photoPicker,
    placeSearch,
  };
}
