import {useQuery} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';

import {formatTimeOrDay} from '@/shared/lib/dates';
import type {DevClient} from '@dev/platform/DevClient';
import type {InboxMessage} from '@dev/platform/devRoutes';

import type {PanelProps} from './PreviewPanel';

const COLLAPSED_MESSAGE_COUNT = 4;
const PAGE_LOADED_AT = Date.now();

function useMessages(client: DevClient): InboxMessage[] {
  const {data = []} = useQuery({
    queryKey: ['lookup', 'messages'],
    queryFn: () => client.callDevApi('GET /dev/messages'),
  });
  return data;
}

export function MessageSection({client, device}: PanelProps): ReactNode {
  const messages = useMessages(client);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <section>
      <h2>Sent SMS and e-mail</h2>
      {messages
        .slice(0, isExpanded ? undefined : COLLAPSED_MESSAGE_COUNT)
        .map(({id, recipient, sentAt, text}) => {
          const [body, link] = text.split(' QR: ');
          return (
            <article key={id}>
              <small>
                To {recipient}, {formatTimeOrDay(sentAt)}
              </small>
              <div>{body}</div>
              {text.includes('rider code') && (
                <button
                  onClick={() =>
                    device.cameraPermission.frames.emit(text.slice(0, 6))
                  }>
                  Scan it
                </button>
              )}
              {link && (
                <a href={link} target="_blank">
                  Rider’s page
                </a>
              )}
            </article>
          );
        })}
      {messages.length > COLLAPSED_MESSAGE_COUNT && (
        <button onClick={() => setIsExpanded(!isExpanded)}>
          {isExpanded ? 'Fewer' : 'Older'}
        </button>
      )}
    </section>
  );
}

/** Shows the newest one-time code at phone width, where the panel is closed. CSS fades it out. */
export function SmsNotification({client}: PanelProps): ReactNode {
  const message = useMessages(client).find(({text}) =>
    text.includes('Parcel Post code to'),
  );
  if (!message || Date.parse(message.sentAt) < PAGE_LOADED_AT) {
    return null;
  }
  return (
    <div key={message.id} className="sms-notification">
      <small>Message to {message.recipient}</small>
      {message.text}
    </div>
  );
}
