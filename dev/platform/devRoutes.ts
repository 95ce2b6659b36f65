import type {Schemas} from '@/shared/api/apiTypes';

export interface InboxMessage {
  id: number;
  recipient: string;
  text: string;
  sentAt: string;
}

export interface TestLogin {
  label: string;
  identifier: string;
  /** Only a console login has one. */
  password?: string;
}

export interface NewStation extends Partial<
  Pick<Schemas['Station'], 'name' | 'address' | 'stateCode' | 'receiveFee'>
> {
  ownerPhone: string;
  ownerName?: string;
}

export interface NewInboundParcels {
  count?: number;
  recipientName?: string;
  recipientPhone?: string;
}

/** The routes of server/dev/urls.py, which the OpenAPI file omits. `input` is a GET's query. */
export interface DevRoutes {
  'GET /dev/logins': {input: void; output: TestLogin[]};
  'GET /dev/messages': {input: {recipient?: string}; output: InboxMessage[]};
  'POST /dev/applications/decision': {
    input: {identifier: string; status: 'in_review' | 'approved' | 'declined'};
    output: void;
  };
  'POST /dev/parcels/{id}/backdate': {input: {dayCount: number}; output: void};
  'POST /dev/stations': {input: NewStation; output: {id: string}};
  'POST /dev/stations/{id}/deactivate': {input: void; output: void};
  'GET /dev/stations/{id}/labels': {
    input: void;
    output: {inbound: string[]; outbound: string[]};
  };
  'POST /dev/stations/{id}/inbound-parcels': {
    input: NewInboundParcels;
    output: string[];
  };
  'POST /dev/stations/{id}/pickup': {
    input: {riderPhone?: string};
    output: void;
  };
  'POST /dev/stations/{id}/payout': {
    input: {state: 'paid' | 'failed'};
    output: void;
  };
}
