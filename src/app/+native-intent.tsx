import { rewriteIncomingUrl } from '@/features/import-export/domain/incoming-url';

export function redirectSystemPath({ path }: { path: string }): string {
  return rewriteIncomingUrl(path);
}
