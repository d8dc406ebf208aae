import type { Connectivity, Lifecycle } from './connectivity';
import type { FileStore } from './files';
import type { Links } from './links';
import type { Notifications } from './notifications';
import type { Picker } from './picker';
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
  picker: Picker;
  sharing: Sharing;
}
