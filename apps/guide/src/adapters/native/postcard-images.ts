import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';
import type { PostcardImages } from '../../ports/postcard-images';
import { PostcardCanvas } from './postcard-canvas';

function getFile(filePath: string): File {
  return new File(Paths.document, filePath);
}

export function createNativePostcardImages(): PostcardImages {
  return {
    Canvas: PostcardCanvas,
    async saveImage(temporaryUri, filePath) {
      const destination = getFile(filePath);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(temporaryUri).move(destination);
    },
    resolveImageUri: async (filePath) => getFile(filePath).uri,
    async deleteImage(filePath) {
      const file = getFile(filePath);
      if (file.exists) file.delete();
    },
    shareImage(filePath) {
      // An iPad shows the share sheet as a popover, which points at the Share button.
      const { width, height } = Dimensions.get('window');
      const anchor = { x: width / 2, y: height - 100, width: 1, height: 1 };
      return shareAsync(getFile(filePath).uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg', anchor });
    },
  };
}
