import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { usePhoto } from '@/api/photos';
import { Photo } from '@/components/photos/Photo';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { sizes } from '@/constants/theme';

/** A square of the photo, which opens all of it. */
export function ChatPhoto({ url }: { url: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { data: uri } = usePhoto(url);
  const square = <Photo url={url} label="Photo" style={styles.square} />;
  if (!uri) return square;
  return (
    <>
      <Tappable aria-label="Open photo" onPress={() => setIsOpen(true)}>
        {square}
      </Tappable>
      {isOpen && (
        <Sheet title="Photo" onClose={() => setIsOpen(false)}>
          <Image
            source={{ uri }}
            accessible
            aria-label="Photo"
            resizeMode="contain"
            style={styles.whole}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  square: { width: sizes.chart, aspectRatio: 1 },
  whole: { width: '100%', aspectRatio: 4 / 5 },
});
