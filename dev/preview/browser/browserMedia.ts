import type {DeviceServices, PickedVideo} from '@/shared/device/DeviceServices';

function chooseFile(accept: string): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  return new Promise(resolve => {
    input.onchange = () =>
      resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function pickVideo(): Promise<PickedVideo | null> {
  const uri = await chooseFile('video/mp4');
  if (!uri) {
    return null;
  }
  const video = Object.assign(document.createElement('video'), {src: uri});
  await new Promise((resolve, reject) => {
    video.onloadedmetadata = resolve;
    video.onerror = reject;
  });
  return {uri, durationSeconds: video.duration};
}

async function resizeImage(uri: string, maxWidth: number): Promise<string> {
  const image = Object.assign(new Image(), {src: uri});
  await image.decode();
  const scale = Math.min(maxWidth / image.width, 1);
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width * scale,
    height: image.height * scale,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.8);
}

export const browserMedia = {
  mediaPicker: {
    pickImage: () => chooseFile('image/*'),
    pickVideo,
    recordVideo: pickVideo,
  },
  imageResizer: {resizeImage},
} satisfies Partial<DeviceServices>;
