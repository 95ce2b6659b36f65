import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {
  expireSession,
  useSessionStore,
} from '@/entities/session/model/sessionStore';
import type {Schemas} from '@/shared/api/apiTypes';
import {useNetworkStatus} from '@/shared/api/networkStatus';
import {useDevice} from '@/shared/device/DeviceContext';

import {invalidateTopics} from '../providers/queryClient';

// One write publishes several updates; batching refetches each topic once.
const BATCH_DELAY_MS = 100;

/** Refetches what the server reports as changed. */
export function useLiveUpdates(): void {
  const services = useDevice();
  const queryClient = useQueryClient();
  const token = useSessionStore(state => state.session?.token);
  const {isOffline} = useNetworkStatus();

  useEffect(() => {
    if (token && !isOffline) {
      return services.updateFeed.connect(token);
    }
  }, [services, token, isOffline]);

  useEffect(() => {
    const changedTopics = new Set<Schemas['Topic']>();
    let batchTimer: ReturnType<typeof setTimeout> | undefined;

    function flushBatch(): void {
      invalidateTopics(queryClient, [...changedTopics]);
      changedTopics.clear();
      batchTimer = undefined;
    }

    const unsubscribe = services.updateFeed.onEvent(event => {
      switch (event.type) {
        case 'update':
          event.topics?.forEach(topic => changedTopics.add(topic));
          batchTimer ??= setTimeout(flushBatch, BATCH_DELAY_MS);
          break;
        case 'ready':
          // Updates are not replayed, so anything may have changed while disconnected.
          queryClient.invalidateQueries();
          break;
        case 'unauthorized':
          expireSession(services);
          break;
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(batchTimer);
    };
  }, [services, queryClient]);
}
