import {nullIfRefused} from '@/shared/api/ApiError';
import type {Page, Schemas} from '@/shared/api/apiTypes';
import {callApi} from '@/shared/api/httpClient';
import type {Period} from '@/shared/lib/periods';

export function fetchWallet(): Promise<Schemas['Wallet']> {
  return callApi('GET /wallet');
}

export function fetchEarnings(
  period: Period,
  cursor?: string,
): Promise<Page<Schemas['Earning']>> {
  return callApi('GET /earnings', {query: {period, cursor}});
}

export function fetchEarningChart(
  period: Period,
): Promise<Schemas['EarningBar'][]> {
  return callApi('GET /earnings/chart', {query: {period}});
}

export function fetchWithdrawals(
  cursor?: string,
): Promise<Page<Schemas['Withdrawal']>> {
  return callApi('GET /withdrawals', {query: {cursor}});
}

export function requestWithdrawal(
  body: Schemas['NewWithdrawalRequest'],
): Promise<Schemas['Withdrawal']> {
  return callApi('POST /withdrawals', {body});
}

export function fetchBanks(): Promise<Schemas['Bank'][]> {
  return callApi('GET /banks');
}

export function fetchBankAccount(): Promise<Schemas['BankAccount'] | null> {
  return nullIfRefused('bank_account_not_found', callApi('GET /bank-account'));
}

export function requestBankAccountCode(
  body: Schemas['BankDetailsRequest'],
): Promise<Schemas['CodeCooldown']> {
  return callApi('POST /bank-account/request-code', {body});
}

export function changeBankAccount(
  body: Schemas['BankAccountChangeRequest'],
): Promise<Schemas['BankAccount']> {
  return callApi('PUT /bank-account', {body});
}
