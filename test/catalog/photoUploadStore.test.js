import AsyncStorage from '@react-native-async-storage/async-storage';

import { usePhotoUploadStore } from '../../src/stores/photoUploadStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { GUIDE_USER } from '../support';

const STORAGE_KEY = 'trailhand.photoUploads';
const UPLOAD = {
  id: 'upload-1',
  packageId: 'package-1',
  uri: 'file:///cache/a.jpg',
  file: { uri: 'file:///cache/a.jpg', name: 'photo.jpg', type: 'image/jpeg' },
  status: 'uploading',
  progress: 0.4,
};

/** Empties the store's memory and reads its storage again, as a cold start does. */
async function restartStore() {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY);
  usePhotoUploadStore.setState({ uploads: [] });
  await AsyncStorage.setItem(STORAGE_KEY, storedValue);
  await usePhotoUploadStore.persist.rehydrate();
}

beforeEach(() => {
  useSessionStore.setState({ user: GUIDE_USER });
  usePhotoUploadStore.setState({ uploads: [UPLOAD] });
});

test('a restart restores an unfinished upload as failed', async () => {
  await restartStore();

  expect(usePhotoUploadStore.getState().uploads).toEqual([
    { ...UPLOAD, status: 'failed', progress: 0 },
  ]);
});

test('signing out deletes the stored uploads', async () => {
  useSessionStore.getState().endSession();

  await restartStore();

  expect(usePhotoUploadStore.getState().uploads).toEqual([]);
});
