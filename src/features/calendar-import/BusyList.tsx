import type { BusyTime, CalendarChanges } from '@/domain/calendarImport';
import { getEntryInterval } from '@/domain/entries';
import { groupBy } from '@/domain/records';
import type { DatePart } from '@/domain/zonedTime';
import { useFormatters } from '@/features/shared/useFormatters';
import { useIntervalText } from '@/features/shared/useIntervalText';
import { useTranslate } from '@/i18n/useTranslate';
import { Field } from '@/ui/Field';
import { ListCard, ListRow } from '@/ui/List';
import { Pill } from '@/ui/Pill';

const STATUS_TONES = { added: 'accent', kept: 'neutral', removed: 'warning' } as const;

interface BusyRow extends DatePart {
  titles: readonly string[];
  status: keyof typeof STATUS_TONES | null;
}

function listRows({ parts }: BusyTime, changes: CalendarChanges | null): BusyRow[] {
  const getStatus = (part: (typeof parts)[number]) =>
    changes && (changes.addedParts.includes(part) ? 'added' : 'kept');
  const rows: BusyRow[] = [
    ...(changes?.removedEntries ?? []).map((entry) => ({
      ...entry,
      titles: [],
      status: 'removed' as const,
    })),
    ...parts.map((part): BusyRow => ({ ...part, status: getStatus(part) })),
  ];
  return rows.sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}

/** The busy time by day. With `changes`, each row says what the import does to it. */
export function BusyList({
  busyTime,
  changes,
}: {
  busyTime: BusyTime;
  changes: CalendarChanges | null;
}) {
  const t = useTranslate();
  const { formatDate, formatDuration } = useFormatters();
  const getIntervalText = useIntervalText();
  return [...groupBy(listRows(busyTime, changes), (row) => row.date)].map(([date, rows]) => (
    <Field key={date} isInset label={formatDate(date, 'long')}>
      <ListCard>
        {rows.map((row, index) => (
          <ListRow
            key={index}
            title={row.titles.join(', ') || t('builtIn.calendarBusy')}
            titleColor={row.status === 'removed' ? 'textMuted' : undefined}
            subtitle={`${getIntervalText(getEntryInterval(row), null)} · ${formatDuration(row.minutes)}`}
            trailing={
              row.status && (
                <Pill tone={STATUS_TONES[row.status]} label={t(`calendar.status.${row.status}`)} />
              )
            }
          />
        ))}
      </ListCard>
    </Field>
  ));
}
