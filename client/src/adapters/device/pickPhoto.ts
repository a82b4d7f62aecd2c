import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { DeviceService } from '../../ports/DeviceService';

const WIDTH_PIXELS_BY_SHAPE = { square: 640, landscape: 1280 };
const JPEG_QUALITY = 0.8;

/** The system picker needs no permission. Re-encoding turns HEIC, which the server cannot read, into JPEG. */
export const pickPhoto: DeviceService['pickPhoto'] = async (shape) => {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // iOS can crop only to a square.
    allowsEditing: shape === 'square',
    aspect: [1, 1],
  });
  const asset = result.assets?.[0];
  if (asset === undefined) return null;

  const image = await ImageManipulator.manipulate(asset.uri)
    .resize({ width: WIDTH_PIXELS_BY_SHAPE[shape] })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, bytes: await new File(uri).arrayBuffer() };
};
