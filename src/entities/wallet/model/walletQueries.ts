import type {UseQueryResult} from '@tanstack/react-query';

import type {Schemas} from '@/shared/api/apiTypes';
import {
  PERSISTED,
  useScreenListQuery,
  useScreenQuery,
  type ListQuery,
} from '@/shared/api/queries';
import type {Period} from '@/shared/lib/periods';

import {
  fetchBankAccount,
  fetchBanks,
  fetchEarningChart,
  fetchEarnings,
  fetchWallet,
  fetchWithdrawals,
} from '../api/walletApi';

export function useWalletQuery(): UseQueryResult<Schemas['Wallet']> {
  return useScreenQuery({
    ...PERSISTED,
    queryKey: ['wallet', 'totals'],
    queryFn: fetchWallet,
  });
}

export function useEarningsQuery(
  period: Period,
): ListQuery<Schemas['Earning']> {
  return useScreenListQuery({
    ...PERSISTED,
    queryKey: ['wallet', 'earnings', period],
    fetchPage: cursor => fetchEarnings(period, cursor),
  });
}

export function useEarningChartQuery(
  period: Period,
): UseQueryResult<Schemas['EarningBar'][]> {
  return useScreenQuery({
    ...PERSISTED,
    queryKey: ['wallet', 'chart', period],
    queryFn: () => fetchEarningChart(period),
  });
}

export function useWithdrawalsQuery(): ListQuery<Schemas['Withdrawal']> {
  return useScreenListQuery({
    ...PERSISTED,
    queryKey: ['wallet', 'withdrawals'],
    fetchPage: fetchWithdrawals,
  });
}

export function useBankAccountQuery(): UseQueryResult<
  Schemas['BankAccount'] | null
> {
  return useScreenQuery({
    ...PERSISTED,
    queryKey: ['wallet', 'bank-account'],
    queryFn: fetchBankAccount,
  });
}

export function useBanksQuery(): UseQueryResult<Schemas['Bank'][]> {
  return useScreenQuery({
    queryKey: ['lookup', 'banks'],
    queryFn: fetchBanks,
    staleTime: Infinity,
  });
}
