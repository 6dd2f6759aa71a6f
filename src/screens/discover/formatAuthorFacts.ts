import { joinFacts } from '../../i18n/joinFacts';
import type { Author } from '../../lib/catalogue/types';

export function formatAuthorFacts({ name, nameKana, born, died }: Author): string {
  const hasDates = born !== null || died !== null;
  return joinFacts([nameKana !== name && nameKana, hasDates && `${born ?? '?'}–${died ?? '?'}`]);
}
