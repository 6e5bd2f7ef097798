import zoneNames from '@vvo/tzdb/time-zones-names.json';
import { useState, type ReactNode } from 'react';
import { Input } from '@/components/ui/Input';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/context/clock';
import { describeZone, formatTime } from '@/core/wording';

const MAX_MATCHES = 6;

export function ZoneSheet({
  onPick,
  onClose,
}: {
  onPick: (zone: string) => void;
  onClose: () => void;
}): ReactNode {
  const now = useNow();
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase().replaceAll(' ', '_');
  const matches = wanted ? zoneNames.filter((zone) => zone.toLowerCase().includes(wanted)) : [];
  return (
    <Sheet title="Time zone" onClose={onClose}>
      <Input
        label="City"
        hint="A large city in your zone, such as London or Chicago"
        error={
          wanted && matches.length === 0
            ? 'No zone has that name. Try a capital or a larger city.'
            : undefined
        }
        value={search}
        onChangeText={setSearch}
        inputMode="search"
        autoFocus
      />
      <Column gap="xxs">
        {matches.slice(0, MAX_MATCHES).map((zone) => (
          <ListRow
            key={zone}
            title={describeZone(zone)}
            detail={`${formatTime(now, zone)} now`}
            onPress={() => onPick(zone)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
