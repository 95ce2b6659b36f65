import type {Schemas} from '@/shared/api/apiTypes';
import {createRequestId} from '@/shared/lib/createRequestId';

import {getTimestamp} from '../FakeDatabase';
import type {Handlers} from '../FakeRequest';
import {refuse} from '../refusals';

const MESSAGE_BY_REQUIRED_FIELD = [
  ['storefrontPhotoPath', 'Add a photo of your storefront.'],
  ['certificatePath', 'Add your registration certificate.'],
  ['videoPath', 'Add a video of your store.'],
  ['storageConfirmed', 'Confirm that you have secure storage.'],
  ['deviceConfirmed', 'Confirm that you have a dedicated Android device.'],
] as const;

export function isPending(
  application: Schemas['Application'] | undefined,
): boolean {
  return (
    application?.status === 'submitted' || application?.status === 'in_review'
  );
}

export function createApplicationRoutes() {
  const uploadPaths = new Set<string>();

  return {
    // The file is not read, so any content passes.
    'POST /uploads'({body}) {
      const path = `/uploads/${createRequestId()}`;
      uploadPaths.add(path);
      // FormData holds the kind as plain text.
      return {
        path,
        kind: body.get('kind') as Schemas['UploadKind'],
        durationSeconds: null,
      };
    },

    'GET /application': ({caller}) =>
      caller.user.application ?? refuse('application_not_found'),

    'PUT /application'({caller: {user}, body}) {
      if (user.station) {
        refuse('already_operator');
      }
      const paths = [
        body.storefrontPhotoPath,
        body.certificatePath,
        body.videoPath,
      ];
      if (paths.some(path => path && !uploadPaths.has(path))) {
        refuse('upload_not_found');
      }
      const application: Schemas['Application'] = {
        id: createRequestId(),
        status: 'draft',
        reviewerNote: '',
        submittedAt: null,
        decidedAt: null,
        videoSeconds: null,
        ...user.application,
        ...body,
      };
      if (
        isPending(application) &&
        JSON.stringify(application) !== JSON.stringify(user.application)
      ) {
        refuse('application_not_editable');
      }
      user.application = application;
      return application;
    },

    'POST /application/submit'({caller}) {
      const application =
        caller.user.application ?? refuse('application_not_found');
      for (const [fieldName, message] of MESSAGE_BY_REQUIRED_FIELD) {
        if (!application[fieldName]) {
          refuse('invalid_input', {message});
        }
      }
      if (!isPending(application)) {
        Object.assign(application, {
          status: 'submitted',
          submittedAt: getTimestamp(),
          decidedAt: null,
        });
      }
      return application;
    },
  } satisfies Partial<Handlers>;
}
