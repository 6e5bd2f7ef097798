import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EntryForm } from '@/components/entries/EntryForm';
import { useLogEntry } from '@/components/entries/useLogEntry';
import { entryTypeSchema } from '@/core/entries/entry';

export default function LogRoute(): ReactNode {
  const { type, kind } = useLocalSearchParams<{ type: string; kind?: string }>();
  const logEntry = useLogEntry({ offersUndo: true });
  const [id] = useState(() => randomUUID());
  return (
    <EntryForm
      type={entryTypeSchema.catch('glucose').parse(type)}
      kind={kind}
      onSave={(draft) => logEntry({ ...draft, id, source: 'manual' })}
    />
  );
}
