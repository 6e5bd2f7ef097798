import { focusManager, useMutation } from '@tanstack/react-query';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ModeProps } from '@/components/drafts/modes';
import { RefusedPermission } from '@/components/drafts/RefusedPermission';
import { choosePhoto, shrinkPhoto } from '@/components/photos/choosePhoto';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';

/** Asks once, and looks again when the member returns from the phone's settings. */
function useCameraStatus(): string | undefined {
  const [permission, request, refresh] = useCameraPermissions();
  const status = permission?.status;
  useEffect(() => {
    if (status === 'undetermined') void request();
  }, [status, request]);
  useEffect(() => focusManager.subscribe(() => void refresh()), [refresh]);
  return status;
}

export function PhotoMode({ onCapture }: ModeProps): ReactNode {
  const styles = useStyles();
  const status = useCameraStatus();
  const camera = useRef<CameraView>(null);
  const [lens, setLens] = useState<'starting' | 'ready' | 'broken'>('starting');

  const keeping = useMutation({
    mutationFn: async (getPhoto: () => Promise<string | null>) => {
      const uri = await getPhoto();
      if (uri) await onCapture({ mode: 'photo', uri });
    },
  });

  async function takePhoto(): Promise<string | null> {
    const picture = await camera.current?.takePictureAsync();
    return picture ? shrinkPhoto(picture) : null;
  }

  return (
    <>
      {status === 'denied' ? (
        <RefusedPermission
          icon="camera-outline"
          title="The camera is off"
          text="Allow it in your phone's settings, or choose a photo from your library. Text and voice still work."
        />
      ) : (
        <Column gap="sm">
          <View style={styles.viewfinder}>
            {status === 'granted' && (
              <CameraView
                ref={camera}
                style={StyleSheet.absoluteFill}
                onCameraReady={() => setLens('ready')}
                onMountError={() => setLens('broken')}
              />
            )}
          </View>
          <Text variant="small" tone="neutral" isCentered>
            {lens === 'broken'
              ? 'The camera did not start. Choose a photo instead.'
              : 'Fit the whole meal in the frame.'}
          </Text>
        </Column>
      )}
      {keeping.isError && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          text="That photo could not be opened or kept. Try another, and check that your phone has space."
        />
      )}
      <Column gap="sm">
        {status !== 'denied' && (
          <Button
            label="Take photo"
            icon="camera"
            isDisabled={lens !== 'ready'}
            isBusy={keeping.isPending}
            onPress={() => keeping.mutate(takePhoto)}
          />
        )}
        <Button
          label="Choose from library"
          icon="images-outline"
          variant="soft"
          isDisabled={keeping.isPending}
          onPress={() => keeping.mutate(choosePhoto)}
        />
      </Column>
    </>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  viewfinder: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: tones.neutral.soft,
  },
}));
