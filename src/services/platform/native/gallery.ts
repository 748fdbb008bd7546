import { launchImageLibrary } from 'react-native-image-picker';
import type { Gallery } from '../gallery';

export const gallery: Gallery = {
  async pickImage() {
    // The system picker needs no permission unless `includeExtra` is set.
    const { assets, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode=${errorCode}`);
    }
    return assets?.[0]?.uri ?? null;
  },
};
