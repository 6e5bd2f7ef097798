import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ModeProps } from '@/components/drafts/modes';
import { RefusedPermission } from '@/components/drafts/RefusedPermission';
import { useRecording } from '@/components/drafts/useRecording';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Ring } from '@/components/ui/Ring';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, sizes, space } from '@/constants/theme';
import { MAX_RECORDING_SECONDS } from '@/core/drafts/capture';
import { formatInZone } from '@/core/time';

function formatSeconds(seconds: number): string {
  return formatInZone(seconds * 1000, 'UTC', 'm:ss');
}

export function VoiceMode({ onCapture }: ModeProps): ReactNode {
  const { seconds, isRefused, isBusy, hasFailed, start, finish } = useRecording((uri) =>
    onCapture({ mode: 'voice', uri }),
  );
  const isRecording = seconds !== undefined;

  return (
    <>
      {isRefused ? (
        <RefusedPermission
          icon="mic-off-outline"
          title="The microphone is off"
          text="Allow it in your phone's settings to log by voice. Text and photos still work."
        />
      ) : (
        <Card gap="lg" style={styles.stage}>
          <Ring
            progress={(seconds ?? 0) / MAX_RECORDING_SECONDS}
            tone={isRecording ? 'danger' : 'accent'}
            size={sizes.chart}
          >
            <Text
              role="timer"
              variant="figure"
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={styles.digits}
            >
              {formatSeconds(seconds ?? 0)}
            </Text>
            <Text variant="small" tone="neutral" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              of {formatSeconds(MAX_RECORDING_SECONDS)}
            </Text>
          </Ring>
          <Text tone="neutral" isCentered aria-live="polite">
            {isRecording ? 'Listening…' : 'Say what you ate, did or measured.'}
          </Text>
        </Card>
      )}
      {hasFailed && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          text="That was not recorded. Check that no call is using the microphone, and try again."
        />
      )}
      {isRecording ? (
        <Button label="Stop recording" icon="stop" tone="danger" onPress={finish} />
      ) : (
        <Button label="Start recording" icon="mic" isBusy={isBusy} onPress={start} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', paddingVertical: space.xl },
  digits: { fontVariant: ['tabular-nums'] },
});
