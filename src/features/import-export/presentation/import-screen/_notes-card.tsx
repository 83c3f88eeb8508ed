import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Info from 'lucide-react-native/icons/info';
import { Fragment, type ReactNode } from 'react';

import { Card, Separator } from '@/core/components/card';
import { IconBadge } from '@/core/components/icon-badge';
import { ListRow } from '@/core/components/list-row';
import { SectionTitle } from '@/core/components/section-title';
import { useTranslate } from '@/core/i18n/use-translate';
import { useAppTheme } from '@/core/theme/theme';
import { MAX_LABEL_LENGTH } from '@/features/map/domain/models/map-item';

import type {
  ChangeReason,
  ImportNote,
  ImportPlan,
  SkipReason,
} from '../../domain/import/import-plan';

type Note = ImportNote<SkipReason | ChangeReason>;

interface NotesCardProps {
  readonly plan: ImportPlan;
  readonly isTable: boolean;
}

/** What will be skipped or changed, why, and where it is in the file. */
export function NotesCard({ plan, isTable }: NotesCardProps): ReactNode {
  const t = useTranslate();
  const { colors } = useAppTheme();

  function describeRecords({ count, recordNumbers }: Note): string {
    const list = [...new Set(recordNumbers)].join(', ');
    const otherCount = count - recordNumbers.length;
    const numbers =
      otherCount > 0 ? t('import.andMore', { list, count: otherCount }) : list;
    return t(isTable ? 'import.rows' : 'import.entries', { count, numbers });
  }

  function renderSection(
    title: string,
    notes: readonly Note[],
    badge: ReactNode
  ): ReactNode {
    if (notes.length === 0) return null;
    return (
      <>
        <SectionTitle>{title}</SectionTitle>
        <Card>
          {notes.map((note, index) => (
            <Fragment key={note.reason}>
              {index > 0 && <Separator />}
              <ListRow
                title={t(`import.note.${note.reason}`, {
                  count: note.count,
                  max: MAX_LABEL_LENGTH,
                })}
                subtitle={describeRecords(note)}
                leading={badge}
              />
            </Fragment>
          ))}
        </Card>
      </>
    );
  }

  return (
    <>
      {renderSection(
        t('import.skipped'),
        plan.skips,
        <IconBadge icon={CircleSlash} tint={colors.danger} size="badgeSmall" />
      )}
      {renderSection(
        t('import.changed'),
        plan.changes,
        <IconBadge icon={Info} size="badgeSmall" />
      )}
    </>
  );
}
