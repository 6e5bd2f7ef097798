import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPANS } from '@/components/trends/usePeriod';
import { Chips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { space } from '@/constants/theme';

/** Names a chart's period, and changes it without a scroll back to the top. */
export function RangeChip({
  span,
  onChange,
}: {
  span: string;
  onChange: (span: string) => void;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function choose(chosen: string): void {
    setIsOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <Tappable
        aria-label={`Change the period, now ${span} days`}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      >
        <Tag label={`${span} days`} tone="accent" icon="chevron-expand" />
      </Tappable>
      {isOpen && (
        <Sheet title="Period" onClose={() => setIsOpen(false)}>
          <Chips<string> options={SPANS} value={span} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { marginVertical: -space.sm } });
