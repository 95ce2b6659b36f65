import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';

import type {PanelProps} from './PreviewPanel';

export function LoginSection({
  client,
  apiUrl,
  kind,
}: PanelProps & {kind: 'app' | 'console'}): ReactNode {
  const {data: allLogins = []} = useQuery({
    queryKey: ['lookup', 'logins'],
    queryFn: () => client.callDevApi('GET /dev/logins'),
    refetchInterval: false,
  });
  const logins = allLogins.filter(
    login => Boolean(login.password) === (kind === 'console'),
  );

  return (
    <section>
      <h2>
        {kind === 'app' ? (
          'Test logins'
        ) : (
          <a href={`${apiUrl}/console/`} target="_blank">
            Operations console
          </a>
        )}
      </h2>
      {logins.map(({label, identifier}) => (
        <p key={identifier}>
          {label} <code>{identifier}</code>
        </p>
      ))}
      {kind === 'app' ? (
        <small>Type a number in the app. Its code arrives below.</small>
      ) : (
        <p>
          Password <code>{logins[0]?.password}</code>
        </p>
      )}
    </section>
  );
}
