import { listProductsRoute, type Product } from '@qris/core/api/products';
import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../api/ApiContext';
import { queryKeyOf } from '../../api/useRouteQuery';
import { useDevice } from '../../device/DeviceContext';
import { useMember } from '../../session/useMember';
import { productsOnSale, withProducts, type Catalog } from './catalog';
import { saveProducts } from './savedCatalog';
import { syncCatalog } from './syncCatalog';

const queryKey = queryKeyOf(listProductsRoute);

/** The products on sale, by name. The list and each product keep their identity until they change. */
export function useProducts(): { products: Product[] | undefined; query: UseQueryResult<Product[]> } {
  const query = useQuery({ ...useCatalogOptions(), select: productsOnSale });
  return { products: query.data, query };
}

/** Keeps the phone's products up to date on every screen, so that they are there when the signal goes. */
export function useProductSync(): void {
  useQuery({ ...useCatalogOptions(), notifyOnChangeProps: [] });
}

/** A sync under way may miss the latest change, but on a bad signal it is too dear to drop, so another follows it. */
export async function syncProducts(queryClient: QueryClient): Promise<void> {
  const startOrJoin = (): Promise<void> => queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
  if (queryClient.isFetching({ queryKey }) > 0) await startOrJoin();
  await startOrJoin();
}

/** Saves and shows a product as a reply gave it, without waiting for the next sync. */
export function useRememberProduct(): (product: Product) => Promise<void> {
  const { database } = useDevice();
  const queryClient = useQueryClient();
  return async (product) => {
    await saveProducts(database, [product]);
    queryClient.setQueryData<Catalog>(queryKey, (catalog) => catalog && withProducts(catalog, [product]));
    void queryClient.invalidateQueries({ queryKey });
  };
}

function useCatalogOptions(): UseQueryOptions<Catalog, Error, Product[]> {
  const api = useApi();
  const { database } = useDevice();
  const { merchantId } = useMember();
  return {
    queryKey,
    meta: { syncsItself: true },
    structuralSharing: false,
    queryFn({ client, signal }) {
      const show = (catalog: Catalog): void => void client.setQueryData(queryKey, catalog);
      return syncCatalog({ api, database, merchantId, signal, show }, client.getQueryData<Catalog>(queryKey));
    },
  };
}
