import { listProductsRoute, type Product } from '@qris/core/api/products';
import { useQuery, useQueryClient, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../api/ApiContext';
import { queryKeyOf } from '../../api/useRouteQuery';
import { useDevice } from '../../device/DeviceContext';
import { useMember } from '../../session/useMember';
import { productsOnSale, withProducts, type Catalog } from './catalog';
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

/** Shows a product as a reply gave it, without waiting for the next sync. */
export function useRememberProduct(): (product: Product) => void {
  const queryClient = useQueryClient();
  return (product) => {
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
    meta: { savesItself: true },
    structuralSharing: false,
    queryFn({ client, signal }) {
      const show = (catalog: Catalog): void => void client.setQueryData(queryKey, catalog);
      return syncCatalog({ api, database, merchantId, signal, show }, client.getQueryData<Catalog>(queryKey));
    },
  };
}
