import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/store';
import type { Tone } from '../../ui/theme';
import { selectRefusedSales, selectWaitingSales } from './selectors';

type UnsyncedSummary = { count: number; words: string; tone: Tone; icon: LucideIcon };

/** The shop's sales that the server doesn't have. Null when there are none. */
export function useUnsyncedSummary(): UnsyncedSummary | null {
  const { t } = useTranslation();
  const waiting = useAppSelector((state) => selectWaitingSales(state).length);
  const refused = useAppSelector((state) => selectRefusedSales(state).length);
  const count = waiting + refused;
  if (count === 0) return null;

  const waitingWords = t('saleQueue.waiting', { count: waiting });
  if (refused === 0) return { count, words: waitingWords, tone: 'waiting', icon: CloudUpload };

  const refusedWords = t('saleQueue.refused', { count: refused });
  const words = waiting === 0 ? refusedWords : `${refusedWords}\n${waitingWords}`;
  return { count, words, tone: 'failed', icon: CircleAlert };
}
