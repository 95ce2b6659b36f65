import {useMutation} from '@tanstack/react-query';

import {useUser} from '@/entities/session/model/profile';
import {useDevice} from '@/shared/device/DeviceContext';
import {getDraftKey} from '@/shared/device/storageKeys';
import {i18n} from '@/shared/i18n/i18n';

import {useDraftStore} from './DraftProvider';
import {
  MAX_PHOTO_WIDTH,
  MAX_VIDEO_SECONDS,
  type Evidence,
  type EvidenceKind,
} from './evidence';

class CameraDeniedError extends Error {}

type MediaSource = () => Promise<{
  uri: string;
  durationSeconds?: number;
} | null>;

export interface EvidencePicker {
  isBusy: boolean;
  errorMessage: string | undefined;
  pickFromGallery(): void;
  recordVideo(): void;
  attachPhoto(uri: string): void;
  removeEvidence(): void;
}

export function useEvidencePicker(kind: EvidenceKind): EvidencePicker {
  const {cameraPermission, fileStorage, imageResizer, mediaPicker} =
    useDevice();
  const draftStore = useDraftStore();
  const directory = getDraftKey(useUser().id);

  async function replaceEvidence(
    evidence: Evidence | undefined,
  ): Promise<void> {
    const {draft, setEvidence} = draftStore.getState();
    const previousFile = draft?.evidence[kind]?.file;
    setEvidence(kind, evidence);
    if (previousFile) {
      await fileStorage.deleteFile(previousFile.uri);
    }
  }

  const attachment = useMutation({
    async mutationFn(getMedia: MediaSource) {
      const media = await getMedia();
      if (media) {
        // Pickers leave their files in the cache directory, which Android may clear.
        const file = await fileStorage.copyFile(media.uri, directory);
        await replaceEvidence({file, durationSeconds: media.durationSeconds});
      }
    },
  });

  async function resizePhoto(uri: string | null): ReturnType<MediaSource> {
    return uri
      ? {uri: await imageResizer.resizeImage(uri, MAX_PHOTO_WIDTH)}
      : null;
  }

  async function pickFromGallery(): ReturnType<MediaSource> {
    return kind === 'video'
      ? mediaPicker.pickVideo()
      : resizePhoto(await mediaPicker.pickImage());
  }

  async function recordVideo(): ReturnType<MediaSource> {
    if (!(await cameraPermission.requestAccess())) {
      throw new CameraDeniedError();
    }
    return mediaPicker.recordVideo(MAX_VIDEO_SECONDS);
  }

  const errorName =
    attachment.error instanceof CameraDeniedError
      ? 'cameraDenied'
      : 'unreadable';
  return {
    isBusy: attachment.isPending,
    errorMessage: attachment.isError
      ? i18n.t(`application.evidence.${errorName}`)
      : undefined,
    pickFromGallery: () => attachment.mutate(pickFromGallery),
    recordVideo: () => attachment.mutate(recordVideo),
    attachPhoto: uri => attachment.mutate(() => resizePhoto(uri)),
    removeEvidence: () => replaceEvidence(undefined),
  };
}
