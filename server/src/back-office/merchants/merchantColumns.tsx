import { categoryName } from '@qris/core/rules/categories';
import type { MerchantRow } from '../../db/tables/people';
import type { Column } from '../../web/parts';
import { MerchantLink } from '../MerchantLink';

/** How every list of merchants begins. */
export const merchantColumns: Column<MerchantRow>[] = [
  { heading: 'Business', cell: (merchant) => <MerchantLink merchant={merchant} /> },
  { heading: 'Category', cell: ({ category }) => categoryName(category, 'en') },
  { heading: 'City', cell: ({ city }) => city },
];
