import type { Source } from '@/domain/source';

export const SOURCE_ICONS: Record<Source['mode'], string> = {
  dlna: 'nas',
  http: 'folder-network-outline',
};
