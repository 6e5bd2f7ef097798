import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, radii, space, typeScale, type ToneName } from '@/constants/theme';
import { useTheme } from '@/context/appearance';

export interface TagProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: tones[tone].soft }]}>
      {icon && <Icon name={icon} tone={tone} size={typeScale.label.fontSize} />}
      <Text variant="label" tone={tone} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.sm, paddingVertical: space.xxs, borderRadius: radii.sm },
});
