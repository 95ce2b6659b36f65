import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';

import {
  saveApplication,
  submitApplication,
  uploadFile,
} from '@/entities/application/api/applicationApi';
import {applicationQuery} from '@/entities/application/model/applicationQueries';
import {hasErrorCode} from '@/shared/api/ApiError';
import {useDevice} from '@/shared/device/DeviceContext';
import type {StoredFile} from '@/shared/device/DeviceServices';

import {toApplicationRequest, type Draft} from './draft';
import {useDraftStore} from './DraftProvider';
import {
  EVIDENCE_KINDS,
  type EvidenceByKind,
  type EvidenceKind,
} from './evidence';

export interface Submission {
  isSubmitting: boolean;
  /** The upload in progress, or the one that failed. */
  upload: {kind: EvidenceKind; fraction: number} | null;
  error: Error | null;
  /** Uploads only the files that the server does not have yet, then submits. */
  submitDraft(): void;
}

export function useSubmission(
  draft: Draft,
  onSubmitted: () => void,
): Submission {
  const {fileStorage} = useDevice();
  const queryClient = useQueryClient();
  const {setEvidence, discardDraft} = useDraftStore().getState();
  const [upload, setUpload] = useState<Submission['upload']>(null);

  async function uploadEvidence(
    kind: EvidenceKind,
    file: StoredFile,
  ): Promise<string> {
    setUpload({kind, fraction: 0});
    const formData = new FormData();
    formData.append('kind', kind);
    await fileStorage.appendFile(
      formData,
      file.uri,
      kind === 'video' ? 'video/mp4' : 'image/jpeg',
    );
    const {path} = await uploadFile(formData, fraction =>
      setUpload({kind, fraction}),
    );
    setUpload(null);
    return path;
  }

  async function uploadMissingFiles(): Promise<EvidenceByKind> {
    const evidenceByKind = {...draft.evidence};
    for (const kind of EVIDENCE_KINDS) {
      const evidence = evidenceByKind[kind];
      if (evidence?.file && !evidence.uploadPath) {
        evidenceByKind[kind] = {
          ...evidence,
          uploadPath: await uploadEvidence(kind, evidence.file),
        };
        setEvidence(kind, evidenceByKind[kind]);
      }
    }
    return evidenceByKind;
  }

  /** The server purges uploads that stay unsubmitted, so the next attempt sends them again. */
  function forgetUploads(): void {
    for (const kind of EVIDENCE_KINDS) {
      if (draft.evidence[kind]?.file) {
        setEvidence(kind, {...draft.evidence[kind], uploadPath: undefined});
      }
    }
  }

  const submission = useMutation({
    async mutationFn() {
      await saveApplication(
        toApplicationRequest({...draft, evidence: await uploadMissingFiles()}),
      );
      return submitApplication();
    },
    meta: {invalidates: ['application']},
    async onSuccess(application) {
      queryClient.setQueryData(applicationQuery.queryKey, application);
      onSubmitted();
      await discardDraft();
    },
    onError(error) {
      if (hasErrorCode(error, 'upload_not_found')) {
        forgetUploads();
      }
    },
  });

  return {
    isSubmitting: submission.isPending,
    upload,
    error: submission.error,
    submitDraft: submission.mutate,
  };
}
