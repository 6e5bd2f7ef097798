import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePhoto } from '@/api/photos';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Loaded';
import { radii } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';

interface PhotoProps {
  url: string;
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A photo that only some may see, whether it is on the server or still on this phone. */
export function Photo({ url, label, style }: PhotoProps): ReactNode {
  const styles = useStyles();
  const { data: uri, isFetching, isError, refetch } = usePhoto(url);
  return (
    <View style={[styles.frame, style]}>
      {uri !== undefined && (
        <Image source={{ uri }} accessible aria-label={label} style={StyleSheet.absoluteFill} />
      )}
      {isFetching && <Spinner />}
      {isError && !isFetching && (
        <Button
          label="Photo did not load. Try again"
          icon="image-outline"
          variant="plain"
          tone="neutral"
          isSmall
          onPress={refetch}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: tones.neutral.soft,
  },
}));
