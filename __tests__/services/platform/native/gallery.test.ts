import { launchImageLibrary } from 'react-native-image-picker';
import { gallery } from '../../../../src/services/platform/native/gallery';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('returns the URI of the chosen image', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///copy.jpg' }] });

  expect(await gallery.pickImage()).toBe('file:///copy.jpg');
});

test('returns null when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await gallery.pickImage()).toBeNull();
});

test('rejects when the picker reports an error', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

  await expect(gallery.pickImage()).rejects.toThrow('errorCode=others');
});
