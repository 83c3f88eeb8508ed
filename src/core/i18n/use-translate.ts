import { useCoreServices } from '@/core/context/core-context';

import type { Translate } from './translate';

export function useTranslate(): Translate {
  return useCoreServices().translate;
}
