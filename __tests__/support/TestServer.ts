import type {Route, Schemas} from '@/shared/api/apiTypes';
import type {RouteOptions} from '@/shared/api/routeRequest';
import {generateDigits} from '@dev/fake-api/FakeDatabase';
import {DevClient} from '@dev/platform/DevClient';
import type {NewInboundParcels, NewStation} from '@dev/platform/devRoutes';

const MESSAGE_POLL_INTERVAL_MS = 100;
const MAX_MESSAGE_POLL_COUNT = 300;

export const SEND_DETAILS: Schemas['NewQuoteRequest'] = {
  senderName: 'Tunde Bakare',
  senderPhone: '08055550177',
  recipientName: 'Musa Bello',
  recipientPhone: '09025550163',
  destination: '7 Aminu Kano Crescent, Wuse, Abuja',
  destinationStateCode: 'FC',
  sizeBand: 'M',
  weightKg: 2.5,
  declaredValue: 3_500_000,
  contents: 'Two pairs of shoes',
};

export const BANK_DETAILS = {
  bankCode: '011',
  accountNumber: '0000014579',
  accountName: 'Adeola Pharmacy Ltd',
};

export function generatePhoneNumber() {
  return `070${generateDigits(8)}`;
}

export function getOtherCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

/** Arranges a test's data through the API, on the dev server or on the fake API alike. */
export class TestServer extends DevClient {
  private readonly readMessageIds = new Set<number>();

  /** Waits for the newest message to `recipient` that starts with a code and was not read yet. */
  async readCodeMessage(recipient: string) {
    for (let pollCount = 0; pollCount < MAX_MESSAGE_POLL_COUNT; pollCount++) {
      const messages = await this.callDevApi('GET /dev/messages', {
        input: {recipient},
      });
      const message = messages.find(({text}) => /^\d{6} /.test(text));
      if (message && !this.readMessageIds.has(message.id)) {
        this.readMessageIds.add(message.id);
        return message.text;
      }
      await new Promise(resolve =>
        setTimeout(resolve, MESSAGE_POLL_INTERVAL_MS),
      );
    }
    throw new Error(`no new code reached recipient ${recipient}`);
  }

  async readCode(recipient: string) {
    return (await this.readCodeMessage(recipient)).slice(0, 6);
  }

  async signIn(identifier = generatePhoneNumber()) {
    const earlierMessages = await this.callDevApi('GET /dev/messages', {
      input: {recipient: identifier},
    });
    earlierMessages.forEach(({id}) => this.readMessageIds.add(id));
    await this.callApi('POST /auth/request-code', {body: {identifier}});
    const session = await this.callApi('POST /auth/verify', {
      body: {identifier, code: await this.readCode(identifier)},
    });
    return new TestUser(this, identifier, session);
  }

  async createStation(fields: Partial<NewStation> = {}) {
    const ownerPhone = generatePhoneNumber();
    const {id} = await this.callDevApi('POST /dev/stations', {
      input: {...fields, ownerPhone},
    });
    return new TestStation(id, await this.signIn(ownerPhone));
  }
}

export class TestUser {
  constructor(
    readonly server: TestServer,
    readonly identifier: string,
    readonly session: Schemas['Session'],
  ) {}

  callApi<R extends Route>(route: R, options: RouteOptions<R> = {}) {
    return this.server.callApi(route, {...options, token: this.session.token});
  }

  decideApplication(status: 'in_review' | 'approved' | 'declined') {
    return this.server.callDevApi('POST /dev/applications/decision', {
      input: {identifier: this.identifier, status},
    });
  }
}

/** A station, acting through its owner. */
export class TestStation extends TestUser {
  constructor(
    readonly id: string,
    owner: TestUser,
  ) {
    super(owner.server, owner.identifier, owner.session);
  }

  async bookParcel(details: Partial<Schemas['NewQuoteRequest']> = {}) {
    const quote = await this.callApi('POST /quotes', {
      body: {...SEND_DETAILS, ...details},
    });
    return this.callApi('POST /parcels', {body: {quoteId: quote.id}});
  }

  createInboundParcels(input: NewInboundParcels = {}) {
    return this.server.callDevApi('POST /dev/stations/{id}/inbound-parcels', {
      id: this.id,
      input,
    });
  }

  async receiveParcel({
    recipientName = 'Chioma Eze',
    recipientPhone = generatePhoneNumber(),
    shelf = 'B2',
  } = {}) {
    const [trackingCode] = await this.createInboundParcels({
      recipientName,
      recipientPhone,
    });
    const {parcel} = await this.callApi('POST /receive/scan', {
      body: {trackingCode, shelf},
    });
    return {...parcel, code: await this.server.readCode(recipientPhone)};
  }

  collectParcel({id, code}: {id: string; code: string}) {
    return this.callApi('POST /collect', {
      body: {parcelId: id, code, idChecked: true},
    });
  }

  /** Makes one receive fee available. */
  async earnReceiveFee() {
    return this.collectParcel(await this.receiveParcel());
  }

  async schedulePickup(parcelCount: number) {
    for (let index = 0; index < parcelCount; index++) {
      await this.bookParcel();
    }
    const riderPhone = generatePhoneNumber();
    await this.server.callDevApi('POST /dev/stations/{id}/pickup', {
      id: this.id,
      input: {riderPhone},
    });
    const {id, parcels} = await this.callApi('GET /pickups/current');
    const riderSms = await this.server.readCodeMessage(riderPhone);
    return {
      id,
      trackingCodes: parcels.map(parcel => parcel.trackingCode),
      riderCode: riderSms.slice(0, 6),
      riderSms,
    };
  }

  async scanParcels(pickupId: string, trackingCodes: string[]) {
    for (const trackingCode of trackingCodes) {
      await this.callApi('POST /pickups/{id}/scan', {
        id: pickupId,
        body: {trackingCode},
      });
    }
  }

  async addBankAccount(details: Partial<typeof BANK_DETAILS> = {}) {
    const body = {...BANK_DETAILS, ...details};
    await this.callApi('POST /bank-account/request-code', {body});
    return this.callApi('PUT /bank-account', {
      body: {...body, code: await this.server.readCode(this.identifier)},
    });
  }

  withdraw(amount: number, id: string = crypto.randomUUID()) {
    return this.callApi('POST /withdrawals', {body: {id, amount}});
  }

  settleWithdrawal(state: 'paid' | 'failed') {
    return this.server.callDevApi('POST /dev/stations/{id}/payout', {
      id: this.id,
      input: {state},
    });
  }

  async addStaffMember(name = 'Dayo Ojo') {
    const phone = generatePhoneNumber();
    await this.callApi('POST /staff/request-code', {body: {phone}});
    await this.callApi('POST /staff', {
      body: {name, phone, code: await this.server.readCode(phone)},
    });
    return new TestStation(this.id, await this.server.signIn(phone));
  }

  deactivate() {
    return this.server.callDevApi('POST /dev/stations/{id}/deactivate', {
      id: this.id,
    });
  }
}
