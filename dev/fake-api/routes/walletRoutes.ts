import type {Schemas} from '@/shared/api/apiTypes';
import {addDays, DAY_FORMAT, formatDate, getToday} from '@/shared/lib/dates';
import {formatMoney} from '@/shared/lib/money';

import {getTimestamp, type StationRow} from '../FakeDatabase';
import {
  DAY_COUNT_BY_PERIOD,
  isInPeriod,
  paginate,
  type Handlers,
} from '../FakeRequest';
import {sumEarnings} from '../parcelRows';
import {refuse} from '../refusals';

const MINIMUM_WITHDRAWAL = 1000;

export const walletRoutes = {
  'GET /wallet': ({caller}) => getWallet(caller.station),

  'GET /earnings'({caller, query}) {
    const earnings = caller.station.parcels
      .filter(parcel => isInPeriod(parcel.createdAt, query.period))
      .map(({id, trackingCode, createdAt, earning}) => ({
        ...earning,
        id,
        parcelId: id,
        trackingCode,
        createdAt,
      }));
    return paginate(earnings, query.cursor);
  },

  'GET /earnings/chart'({caller, query: {period}}) {
    const dayCount = DAY_COUNT_BY_PERIOD[period];
    const days = Array.from({length: dayCount}, (_, index) =>
      addDays(getToday(), index + 1 - dayCount),
    );
    const barFormat = period === 'year' ? 'YYYY-MM-01' : DAY_FORMAT;
    return [...new Set(days.map(day => formatDate(day, barFormat)))].map(
      firstDay => ({
        startsAt: `${firstDay}T00:00:00+01:00`,
        amount: sumEarnings(
          caller.station.parcels.filter(
            parcel => formatDate(parcel.createdAt, barFormat) === firstDay,
          ),
        ),
      }),
    );
  },

  'GET /withdrawals': ({caller, query}) =>
    paginate(caller.station.withdrawals, query.cursor),

  'POST /withdrawals'({caller: {station}, body: {id, amount}}) {
    const repeatedWithdrawal = station.withdrawals.find(
      withdrawal => withdrawal.id === id,
    );
    if (repeatedWithdrawal) {
      return repeatedWithdrawal;
    }
    if (amount < MINIMUM_WITHDRAWAL) {
      refuse('below_minimum');
    }
    const {verified, bankName, accountNumber} =
      station.bankAccount ?? refuse('bank_account_required');
    const {available, openWithdrawal} = getWallet(station);
    if (!verified) {
      refuse('bank_account_unverified');
    }
    if (openWithdrawal) {
      refuse('withdrawal_in_progress');
    }
    if (amount > available) {
      refuse('insufficient_balance', {
        message: `You have ${formatMoney(available)} available.`,
      });
    }
    const withdrawal: Schemas['Withdrawal'] = {
      id,
      amount,
      bankName,
      accountNumber,
      state: 'requested',
      failureReason: '',
      requestedAt: getTimestamp(),
    };
    station.withdrawals.unshift(withdrawal);
    return withdrawal;
  },
} satisfies Partial<Handlers>;

function getWallet({parcels, withdrawals}: StationRow): Schemas['Wallet'] {
  const withdrawn = withdrawals.reduce(
    (sum, {state, amount}) => sum + (state === 'failed' ? 0 : amount),
    0,
  );
  return {
    available: sumEarnings(parcels, ['available']) - withdrawn,
    pending: sumEarnings(parcels, ['pending']),
    lifetime: sumEarnings(parcels),
    minimumWithdrawal: MINIMUM_WITHDRAWAL,
    openWithdrawal:
      withdrawals.find(({state}) => state === 'requested') ?? null,
  };
}
