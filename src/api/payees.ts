import type {
  PayeeList,
  PayeeResponse,
  RecentNumberList,
  SavePayeeRequest,
} from '@domain/contracts/payees';
import { apiClient, getJson, postJson } from './client';

export const fetchPayees = async () => (await getJson<PayeeList>('/payees')).items;

export const createPayee = async (request: SavePayeeRequest) =>
  (await postJson<PayeeResponse>('/payees', request)).payee;

export const updatePayee = async (payeeId: string, request: SavePayeeRequest) =>
  (await apiClient.put<PayeeResponse>(`/payees/${payeeId}`, request)).data.payee;

export async function deletePayee(payeeId: string): Promise<void> {
  await apiClient.delete(`/payees/${payeeId}`);
}

export const fetchRecentNumbers = async (search: string | undefined) =>
  (await getJson<RecentNumberList>('/recent-numbers', { params: { search } })).items;
