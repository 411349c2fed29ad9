import { WORDING } from '@content/guides/wording';
import { useFormat } from '@/hooks/useFormat';

/** The assistants' names and notes, as the server words them. */
export function useWording() {
  return WORDING[useFormat().language];
}
