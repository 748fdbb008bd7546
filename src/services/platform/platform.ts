import type { AppLock } from './appLock';
import type { BackgroundTasks } from './backgroundTasks';
import type { Connectivity } from './connectivity';
import type { DateTimePicker } from './dateTimePicker';
import type { DeviceInfo } from './deviceInfo';
import type { Display } from './display';
import type { OpenEventStream } from './eventStream';
import type { SecureStorage } from './secureStorage';
import type { Sqlite } from './sqlite';

/** Every device capability that the app uses. The entry point creates it and passes it to App. */
export interface Platform {
  apiUrl: string;
  appLock: AppLock;
  backgroundTasks: BackgroundTasks;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  deviceInfo: DeviceInfo;
  display: Display;
  openEventStream: OpenEventStream;
  secureStorage: SecureStorage;
  sqlite: Sqlite;
}
