import * as ImagePicker from 'expo-image-picker';

import type { Photo } from './contracts';

export type PhotoSource = 'camera' | 'library';
export type Picked = Photo | 'cancelled' | 'denied' | 'unavailable';

const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

export async function pickPhoto(source: PhotoSource): Promise<Picked> {
  try {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
      return 'denied';
    const launch =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    return (await launch(OPTIONS)).assets?.[0] ?? 'cancelled';
  } catch {
    return 'unavailable';
  }
}
