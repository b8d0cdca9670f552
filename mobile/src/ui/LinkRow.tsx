import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

type Props = { icon: LucideIcon; title: string; subtitle?: string; onPress: () => void };

/** A row that leads somewhere else. */
export function LinkRow(props: Props): ReactElement {
  return <ListRow {...props} trailing={<Icon icon={ChevronRight} color="muted" size={20} />} />;
}
