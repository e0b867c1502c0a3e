import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createPayee, deletePayee, fetchPayees, updatePayee } from '@/api/payees';
import { WALLET_QUERY_KEY } from '@/api/queryKeys';
import { refreshQueries } from '@/api/refreshQueries';
import { payeeListSchema, type SavePayeeRequest } from '@domain/contracts/payees';
import { useOfflinePersister } from '../useOfflinePersister';

const PAYEES_QUERY_KEY = [...WALLET_QUERY_KEY, 'payees'];

export function usePayees() {
  return useQuery({
    queryKey: PAYEES_QUERY_KEY,
    queryFn: fetchPayees,
    persister: useOfflinePersister(payeeListSchema.shape.items),
  });
}

export function usePayeeChanges() {
  const queryClient = useQueryClient();
  // A response written to the cache could outlive a sign-out and reach the next account.
  const refreshPayees = () => refreshQueries(queryClient, PAYEES_QUERY_KEY);

  return {
    async savePayee(request: SavePayeeRequest, payeeId?: string) {
      await (payeeId ? updatePayee(payeeId, request) : createPayee(request));
      await refreshPayees();
    },
    async removePayee(payeeId: string) {
      await deletePayee(payeeId);
      await refreshPayees();
    },
  };
}
