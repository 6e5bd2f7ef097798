import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ImportReport, SkippedRows } from '@/core/devices/imports';
import { formatInZone } from '@/core/time';
import { describeZone, formatCount, plural } from '@/core/wording';

export function Skipped({ skipped }: { skipped: SkippedRows[] }): ReactNode {
  if (skipped.length === 0) return null;
  return (
    <Card isList title="Left out">
      {skipped.map(({ reason, count, firstRow }) => (
        <ListRow
          key={reason}
          title={plural(count, 'row')}
          detail={`${reason}. ${count === 1 ? 'It' : 'The first'} is row ${formatCount(firstRow)}.`}
        />
      ))}
    </Card>
  );
}

export function ImportPreview({ report }: { report: ImportReport }): ReactNode {
  const { timezone } = useMe();
  const { readings, firstAt, lastAt, format, unit } = report;
  if (!firstAt || !lastAt) {
    return (
      <Notice
        tone="warning"
        title="No readings in this file"
        text={`Export a period in which you wore a sensor from ${format}, and choose that file.`}
      />
    );
  }

  const facts = {
    From: formatInZone(firstAt, timezone, 'MMM d, yyyy, h:mm a'),
    To: formatInZone(lastAt, timezone, 'MMM d, yyyy, h:mm a'),
    'Time zone': describeZone(timezone),
    Unit: unit,
  };
  return (
    <Card gap="md">
      <Column accessible gap="xxs" isCentered>
        <Text variant="figure">{formatCount(readings)}</Text>
        <Text tone="neutral" isCentered>
          {readings === 1 ? 'reading' : 'readings'} from {format}
        </Text>
      </Column>
      <Column gap="sm">
        {Object.entries(facts).map(([label, fact]) => (
          <Row key={label} accessible wraps spreads>
            <Text tone="neutral">{label}</Text>
            <Text variant="strong">{fact}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
