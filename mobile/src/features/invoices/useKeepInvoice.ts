import { getInvoiceRoute, listInvoicesRoute, type Invoice } from '@qris/core/api/invoices';
import { useQueryClient } from '@tanstack/react-query';
import { useRefetch } from '../../api/useRefetch';
import { queryKeyOf } from '../../api/useRouteQuery';

/** Shows an invoice as the server has just changed it, on its own screen and in the list. */
export function useKeepInvoice(): (invoice: Invoice) => void {
  const queryClient = useQueryClient();
  const refetchList = useRefetch(listInvoicesRoute);
  return (invoice) => {
    const queryKey = queryKeyOf(getInvoiceRoute, { params: { id: invoice.id } });
    // A read that began before the change must not land on top of it.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, invoice);
    void refetchList();
  };
}
