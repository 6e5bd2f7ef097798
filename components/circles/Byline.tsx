import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';

interface BylineProps {
  name: string;
  detail: string;
  /** Sits at the end of the line. */
  children?: ReactNode;
}

export function Byline({ name, detail, children }: BylineProps): ReactNode {
  return (
    <Row>
      <Avatar name={name} />
      <View style={styles.fills}>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="small" tone="neutral">
          {detail}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ fills: { flex: 1 } });
