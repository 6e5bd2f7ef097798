import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCaptureWrites, type NewCapture } from '@/api/drafts';
import { CaptureFlow } from '@/components/drafts/CaptureFlow';
import { PhotoMode } from '@/components/drafts/PhotoMode';
import { TextMode } from '@/components/drafts/TextMode';
import { VoiceMode } from '@/components/drafts/VoiceMode';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import type { Capture } from '@/core/drafts/capture';
import { TYPE_LABELS } from '@/core/entries/describe';
import type { EntryType } from '@/core/entries/entry';

const MODES = { text: 'Text', photo: 'Photo', voice: 'Voice' };
const TYPES = { any: 'Any', ...TYPE_LABELS };

export function QuickLog({ firstMode }: { firstMode: Capture['mode'] }): ReactNode {
  const { add } = useCaptureWrites();
  const [mode, setMode] = useState(firstMode);
  const [selected, setSelected] = useState<EntryType | 'any'>('any');
  const [text, setText] = useState('');
  const [captureId, setCaptureId] = useState<string>();
  if (captureId) return <CaptureFlow id={captureId} />;

  const type = selected === 'any' ? undefined : selected;
  const formType = mode === 'photo' ? 'meal' : type;

  async function capture(made: NewCapture): Promise<void> {
    setCaptureId((await add({ ...made, type: formType })).id);
  }

  return (
    <Screen
      title="Quick log"
      leave="close"
      accessory={
        <Button
          label="Use a form"
          variant="plain"
          isSmall
          onPress={() => router.replace(formType ? `/log/${formType}` : '/log')}
        />
      }
    >
      <Segments options={MODES} value={mode} onChange={setMode} />
      {mode !== 'photo' && (
        <Chips options={TYPES} value={selected} onChange={setSelected} scrolls />
      )}
      {mode === 'text' && (
        <TextMode type={type} text={text} onChangeText={setText} onCapture={capture} />
      )}
      {mode === 'photo' && <PhotoMode onCapture={capture} />}
      {mode === 'voice' && <VoiceMode onCapture={capture} />}
      <DiscardGuard hasChanges={text.trim() !== ''} />
    </Screen>
  );
}
