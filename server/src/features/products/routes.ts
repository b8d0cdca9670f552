import { createProductRoute, deleteProductRoute, listProductsRoute, updateProductRoute } from '@qris/core/api/products';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { memberOf } from '../../sessions/access';
import { deleteProduct, updateProduct } from './changeProduct';
import { createProduct } from './createProduct';
import { listProducts } from './listProducts';

export function addProductRoutes(api: Api, { db }: Services): void {
  api.route({
    ...listProductsRoute,
    handler: (request) => listProducts(db, memberOf(request).merchantId, request.query.cursor),
  });
  api.route({
    ...createProductRoute,
    handler: (request) => createProduct(db, memberOf(request).merchantId, request.body),
  });
  api.route({
    ...updateProductRoute,
    handler: (request) => updateProduct(db, memberOf(request).merchantId, request.params.id, request.body),
  });
  api.route({
    ...deleteProductRoute,
    handler: (request) => deleteProduct(db, memberOf(request).merchantId, request.params.id),
  });
}
