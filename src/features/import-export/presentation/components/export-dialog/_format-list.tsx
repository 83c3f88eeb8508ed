import Archive from 'lucide-react-native/icons/archive';
import Braces from 'lucide-react-native/icons/braces';
import Earth from 'lucide-react-native/icons/earth';
import Navigation from 'lucide-react-native/icons/navigation';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';

import { DialogRows } from '@/core/components/dialog-rows';
import { IconBadge } from '@/core/components/icon-badge';
import { ListRow } from '@/core/components/list-row';
import { useTranslate } from '@/core/i18n/use-translate';

import type { ExportFormat } from '../../../domain/export/export-formats';

const OPTIONS = [
  { format: 'backup', icon: Archive },
  { format: 'kml', icon: Earth },
  { format: 'csv', icon: Sheet },
  { format: 'geojson', icon: Braces },
  { format: 'gpx', icon: Navigation },
] as const;

interface FormatListProps {
  readonly hasBackup: boolean;
  readonly onSelect: (format: ExportFormat) => void;
}

export function FormatList({
  hasBackup,
  onSelect,
}: FormatListProps): ReactNode {
  const t = useTranslate();
  return (
    <DialogRows>
      {OPTIONS.filter(({ format }) => hasBackup || format !== 'backup').map(
        ({ format, icon }) => (
          <ListRow
            key={format}
            aria-label={t(`export.format.${format}`)}
            title={t(`export.format.${format}`)}
            subtitle={t(`export.format.${format}.hint`)}
            leading={<IconBadge icon={icon} />}
            trailing={null}
            onPress={() => onSelect(format)}
          />
        )
      )}
    </DialogRows>
  );
}
