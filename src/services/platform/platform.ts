import type { AxiosAdapter } from 'axios';
import type { Clock } from '../clock';
import type { AppLock } from './appLock';
import type { BackgroundTasks } from './backgroundTasks';
import type { Camera } from './camera';
import type { CameraPermission } from './cameraPermission';
import type { Connectivity } from './connectivity';
import type { DateTimePicker } from './dateTimePicker';
import type { DeviceInfo } from './deviceInfo';
import type { Display } from './display';
import type { DocumentScanner } from './documentScanner';
import type { OpenEventStream } from './eventStream';
import type { FilePicker } from './filePicker';
import type { FileSystem } from './fileSystem';
import type { Gallery } from './gallery';
import type { Geolocation } from './geolocation';
import type { ImageProcessor } from './imageProcessor';
import type { Maps } from './maps';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { Sqlite } from './sqlite';

/** Every device capability that the app uses. The entry point creates it and passes it to App. */
export interface Platform {
  apiUrl: string;
  appLock: AppLock;
  backgroundTasks: BackgroundTasks;
  camera: Camera;
  cameraPermission: CameraPermission;
  /** Defaults to the system's clock. */
  clock?: Clock;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  deviceInfo: DeviceInfo;
  display: Display;
  documentScanner: DocumentScanner;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  gallery: Gallery;
  geolocation: Geolocation;
  imageProcessor: ImageProcessor;
  /** Defaults to the adapter that axios chooses for the runtime. */
  httpAdapter?: AxiosAdapter;
  maps: Maps;
  openEventStream: OpenEventStream;
  secureStorage: SecureStorage;
  sharing: Sharing;
  sqlite: Sqlite;
}
