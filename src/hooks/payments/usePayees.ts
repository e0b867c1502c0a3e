import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createPayee, deletePayee, fetchPayees, updatePayee } from '@/api/payees';
import { WALLET_QUERY_KEY } from '@/api/queryKeys';
import { type Payee, payeeListSchema, type SavePayeeRequest } from '@domain/contracts/payees';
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

  // The cached list changes at once; the refetch restores the server's order.
  function replaceCachedPayee(payeeId: string, replacements: Payee[]) {
    queryClient.setQueryData<Payee[]>(PAYEES_QUERY_KEY, (payees = []) =>
      payees.some(({ id }) => id === payeeId)
        ? payees.flatMap((payee) => (payee.id === payeeId ? replacements : payee))
        : [...payees, ...replacements]
    );
    void queryClient.invalidateQueries({ queryKey: PAYEES_QUERY_KEY });
  }

  return {
    async savePayee(request: SavePayeeRequest, payeeId?: string) {
      const payee = await (payeeId ? updatePayee(payeeId, request) : createPayee(request));
      replaceCachedPayee(payee.id, [payee]);
    },
    async removePayee(payeeId: string) {
      await deletePayee(payeeId);
      replaceCachedPayee(payeeId, []);
    },
  };
}
