import {useMutation, useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';

import {toApiError} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/apiTypes';
import type {DevClient} from '@dev/platform/DevClient';

import type {PanelProps} from './PreviewPanel';

type Actions = Record<string, () => Promise<unknown>>;

export function PlatformSection({
  client,
  device,
  token,
}: PanelProps & {token: string}): ReactNode {
  const {data} = useQuery({
    queryKey: ['lookup', token],
    async queryFn() {
      const profile = await client.callApi('GET /me', {token});
      const id = profile.station?.id;
      return {
        profile,
        labels: id
          ? await client.callDevApi('GET /dev/stations/{id}/labels', {id})
          : null,
      };
    },
  });
  const action = useMutation({
    mutationFn: (runAction: Actions[string]) => runAction(),
    // The in-memory API has no socket, so the panel tells the app to refetch.
    onSuccess: () => device.updateFeed.emit({type: 'ready'}),
  });
  if (!data) {
    return null;
  }

  const renderLabels = (title: string, trackingCodes: string[] = []) =>
    trackingCodes.length > 0 && (
      <section>
        <h2>{title}</h2>
        {trackingCodes.map(code => (
          <button
            key={code}
            onClick={() => device.cameraPermission.frames.emit(code)}>
            {code}
          </button>
        ))}
      </section>
    );

  return (
    <>
      <section>
        <h2>Act as the platform</h2>
        {Object.entries(listActions(client, data.profile)).map(
          ([label, runAction]) => (
            <button key={label} onClick={() => action.mutate(runAction)}>
              {label}
            </button>
          ),
        )}
        {action.isError && (
          <p role="alert">{toApiError(action.error).message}</p>
        )}
      </section>
      {renderLabels('Labels to scan in Receive', data.labels?.inbound)}
      {renderLabels('Labels to scan in Hand off', data.labels?.outbound)}
    </>
  );
}

function listActions(
  client: DevClient,
  {user, station}: Schemas['Profile'],
): Actions {
  if (!station) {
    const decideApplication = (status: 'in_review' | 'approved' | 'declined') =>
      client.callDevApi('POST /dev/applications/decision', {
        input: {identifier: user.authSubject, status},
      });
    return {
      'Start the review': () => decideApplication('in_review'),
      'Approve the application': () => decideApplication('approved'),
      'Decline it': () => decideApplication('declined'),
    };
  }
  const {id} = station;
  return {
    'Create an inbound parcel': () =>
      client.callDevApi('POST /dev/stations/{id}/inbound-parcels', {id}),
    'Schedule a pickup now': () =>
      client.callDevApi('POST /dev/stations/{id}/pickup', {id}),
    'Pay the withdrawal': () =>
      client.callDevApi('POST /dev/stations/{id}/payout', {
        id,
        input: {state: 'paid'},
      }),
    'Fail the withdrawal': () =>
      client.callDevApi('POST /dev/stations/{id}/payout', {
        id,
        input: {state: 'failed'},
      }),
  };
}
