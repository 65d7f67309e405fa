import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import type { Platform } from '../platform';
import { onBackButton } from './backButton';
import { Viewfinder } from './camera/Viewfinder';
import { DatePicker } from './DatePicker';
import { network } from './network';
import { shareFile } from './shareFile';
import { openSqlite } from './sqlite';
import { sync } from './sync';

export const phonePlatform: Platform = {
  openSqlite,
  storage: createAsyncStorage('tarebook'),
  scanner: { Viewfinder, openSettings: () => void Linking.openSettings() },
  DatePicker,
  shareFile,
  network,
  onBackButton,
  clock: Date,
  sync,
};
