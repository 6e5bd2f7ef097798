import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LOOKS } from '@/components/entries/looks';
import { sensorReadingsHref } from '@/components/history/SensorReadings';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import type { Person } from '@/core/accounts/user';
import { describeEntry } from '@/core/entries/describe';
import { entriesOfType } from '@/core/entries/entry';
import type { FoldedNight, SensorDay } from '@/core/entries/history';
import type { SleepValue } from '@/core/entries/values';
import { formatGlucose, glucoseNumber } from '@/core/glucose/units';
import { localDay } from '@/core/time';
import { formatDuration, formatTime, plural } from '@/core/wording';

export function SensorDayRow({ day, person }: { day: SensorDay; person: Person }): ReactNode {
  const unit = person.glucoseUnit;
  return (
    <Card isList>
      <ListRow
        {...LOOKS.glucose}
        title={plural(day.count, 'sensor reading')}
        detail={`${Math.round(day.inRangePercent)}% in range · Average ${glucoseNumber(day.meanMgdl, unit)}`}
        onPress={() =>
          router.push(sensorReadingsHref(person, localDay(day.takenAt, person.timezone)))
        }
      >
        <Text variant="small" tone="neutral">
          From {glucoseNumber(day.lowest, unit)} to {formatGlucose(day.highest, unit)}
        </Text>
      </ListRow>
    </Card>
  );
}

interface NightRowProps {
  night: FoldedNight;
  person: Person;
  onOpenPart?: (id: string) => void;
}

export function NightRow({ night, person, onOpenPart }: NightRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const spanOf = ({ start, end }: SleepValue): string =>
    `${formatTime(start, person.timezone)} to ${formatTime(end, person.timezone)}`;
  return (
    <Card isList>
      <ListRow
        {...LOOKS.sleep}
        title={formatDuration(night.minutes)}
        detail={`${spanOf(night)} · Sleep`}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={sizes.smallIcon} />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen &&
        entriesOfType(night.parts, 'sleep').map((part) => (
          <ListRow
            key={part.id}
            title={describeEntry(part, person.glucoseUnit).headline}
            detail={spanOf(part.value)}
            onPress={onOpenPart && (() => onOpenPart(part.id))}
          />
        ))}
    </Card>
  );
}
