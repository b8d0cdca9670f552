import { categoryName } from '@qris/core/rules/categories';
import type { MerchantRow } from '../../db/tables/people';
import type { Column } from '../../web/parts';
import { merchantPath } from '../paths';

/** How every list of merchants begins. */
export const merchantColumns: Column<MerchantRow>[] = [
  { heading: 'Business', cell: ({ id, businessName }) => <a href={merchantPath(id)}>{businessName}</a> },
  { heading: 'Category', cell: ({ category }) => categoryName(category, 'en') },
  { heading: 'City', cell: ({ city }) => city },
];
