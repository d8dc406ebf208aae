import type { Camera } from './camera';
import type { Connectivity, Lifecycle } from './connectivity';
import type { Downloads } from './downloads';
import type { FileStore } from './files';
import type { Links } from './links';
import type { Notifications } from './notifications';
import type { MediaPermissions } from './mediaPermissions';
import type { MediaProcessor } from './mediaProcessor';
import type { Picker } from './picker';
import type { Players } from './players';
import type { Recorder } from './recorder';
import type { Sharing } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Everything that needs hardware or the operating system. An entry point hands one to App. */
export interface Device {
  generateUuid(): string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: FileStore;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  links: Links;
  notifications: Notifications;
  camera: Camera;
  downloads: Downloads;
  mediaPermissions: MediaPermissions;
  mediaProcessor: MediaProcessor;
  picker: Picker;
  players: Players;
  recorder: Recorder;
  sharing: Sharing;
}
