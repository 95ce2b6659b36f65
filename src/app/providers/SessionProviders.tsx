import {OverlayProvider} from '@gluestack-ui/overlay';
import {ToastProvider} from '@gluestack-ui/toast';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useState, type PropsWithChildren, type ReactNode} from 'react';

import {useDevice} from '@/shared/device/DeviceContext';
import {SheetHost} from '@/shared/ui/SheetHost';

import {createQueryClient} from './queryClient';
import {createPersistOptions} from './queryPersistence';

/** State that lasts for one session. `userId` is undefined while signed out. */
export function SessionProviders({
  userId,
  children,
}: PropsWithChildren<{userId: string | undefined}>): ReactNode {
  const {keyValueStorage} = useDevice();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(keyValueStorage, userId),
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}>
      <OverlayProvider>
        <ToastProvider>
          <SheetHost>{children}</SheetHost>
        </ToastProvider>
      </OverlayProvider>
    </PersistQueryClientProvider>
  );
}
