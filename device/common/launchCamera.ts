import * as ImagePicker from 'expo-image-picker';
import { MAX_VIDEO_SECONDS } from '@/models/media';
import type { MediaKind } from '@/models/values';
import type { Camera, Capture } from '../types';

export async function launchCamera(
  kind: MediaKind,
  toCapture: (asset: ImagePicker.ImagePickerAsset) => Promise<Capture>,
): ReturnType<Camera['capture']> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return 'denied';

  const { assets } = await ImagePicker.launchCameraAsync({
    mediaTypes: kind === 'photo' ? ['images'] : ['videos'],
    cameraType: ImagePicker.CameraType.back,
    videoMaxDuration: MAX_VIDEO_SECONDS,
    // At iOS's default quality, a full minute is over the size limit.
    videoQuality: ImagePicker.UIImagePickerControllerQualityType.Medium,
  });
  return assets?.[0] ? toCapture(assets[0]) : 'cancelled';
}
