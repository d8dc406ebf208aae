import { createFakeDevice } from '../../test/fakes/device';
import { MemberStorage } from './memberStorage';

/** The storage has already searched its records once. */
async function createStorageWithFile() {
  const device = createFakeDevice();
  const storage = new MemberStorage(device);
  storage.setOwner({ userId: 'user-1', memberId: 'member-1' });
  await storage.deleteUnreferencedFiles(['file-0']);
  await device.files.importFile('file:///photo.jpg', 'file-1');
  await storage.put('draft', 'draft-1', { fileId: 'file-1' });
  return { device, storage };
}

test('a file stays while a record names it', async () => {
  const { device, storage } = await createStorageWithFile();

  await storage.deleteUnreferencedFiles(['file-1']);

  expect(await device.files.listFileIds()).toEqual(['file-1']);
});

test('a file is deleted after its record', async () => {
  const { device, storage } = await createStorageWithFile();
  await storage.remove('draft', 'draft-1');

  await storage.deleteUnreferencedFiles(['file-1']);

  expect(await device.files.listFileIds()).toEqual([]);
});

test('a later search for a file reads no record from the device', async () => {
  const { device, storage } = await createStorageWithFile();
  const multiGet = jest.spyOn(device.storage, 'multiGet');

  await storage.deleteUnreferencedFiles(['file-1']);

  expect(multiGet).not.toHaveBeenCalled();
});
