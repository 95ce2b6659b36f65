import type {Schemas} from '@/shared/api/apiTypes';
import {createRequestId} from '@/shared/lib/createRequestId';

import type {InboxMessage} from '../platform/devRoutes';

/** Responses are read-only; the rows behind them are not. */
export type Row<Schema> = {-readonly [Key in keyof Schema]: Schema[Key]};

export interface CodeAttempts {
  code: string;
  failedAttemptCount: number;
  lockedUntil: string | null;
}

export type Shipment = Omit<Schemas['NewQuoteRequest'], `destination${string}`>;

export interface PickupRow extends CodeAttempts {
  id: string;
  riderPhone: string;
  scheduledFor: string;
  result?: Schemas['FinishedPickup'];
}

export interface StationRow {
  profile: Row<Schemas['Station']>;
  shelves: string[];
  /** Newest first, like `withdrawals`. */
  parcels: Row<Schemas['Parcel']>[];
  inboundParcels: Map<string, Shipment>;
  collectionCodes: Map<string, CodeAttempts & {resendIds: Set<string>}>;
  unknownParcelReports: Set<string>;
  pickups: PickupRow[];
  withdrawals: Row<Schemas['Withdrawal']>[];
  bankAccount?: Row<Schemas['BankAccount']>;
}

export interface UserRow {
  profile: Row<Schemas['User']>;
  station?: StationRow;
  application?: Row<Schemas['Application']>;
}

export class FakeDatabase {
  readonly usersByIdentifier = new Map<string, UserRow>();
  readonly usersByToken = new Map<string, UserRow>();
  readonly stations: StationRow[] = [];
  /** Newest first. */
  readonly messages: InboxMessage[] = [];

  getOrCreateUser(identifier: string): UserRow {
    const phone = identifier.includes('@') ? '' : identifier;
    const user = this.usersByIdentifier.get(identifier) ?? {
      profile: {
        id: createRequestId(),
        authSubject: identifier,
        displayName: '',
        phone,
        role: 'owner',
      },
    };
    this.usersByIdentifier.set(identifier, user);
    return user;
  }

  /** Sends `recipient` a new 6-digit code, and returns it. */
  sendCode(recipient: string, description: string): string {
    const code = generateDigits(6);
    const text = `${code} is your Parcel Post ${description}`;
    this.messages.unshift({
      id: this.messages.length + 1,
      recipient,
      text,
      sentAt: getTimestamp(),
    });
    return code;
  }
}

export function generateDigits(count: number): string {
  return Array.from({length: count}, () => Math.floor(Math.random() * 10)).join(
    '',
  );
}

export function getTimestamp(minutesFromNow = 0): string {
  return new Date(Date.now() + minutesFromNow * 60_000).toISOString();
}
