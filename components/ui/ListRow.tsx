import type { ReactNode } from 'react';
import { StyleSheet, Switch, useWindowDimensions, View } from 'react-native';
import { Icon, IconBadge, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { sizes, space, STACKING_TEXT_SCALE, type ToneName } from '@/constants/theme';
import { useTheme } from '@/context/appearance';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: ToneName;
  /** In place of an icon. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** With large text, `trailing` goes under the words, which it would otherwise squeeze. */
  stacks?: boolean;
  onPress?: () => void;
  /** More lines under the detail. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  stacks,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isStacked = stacks && fontScale >= STACKING_TEXT_SCALE;
  const content = (
    <>
      {icon ? <IconBadge name={icon} tone={tone} /> : leading}
      <Column gap="xxs" fills>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" tone="neutral">
            {detail}
          </Text>
        ) : null}
        {children}
        {isStacked && trailing ? <Row style={styles.stacked}>{trailing}</Row> : null}
      </Column>
      {!isStacked && trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {content}
      {!trailing && <Icon name="chevron-forward" size={sizes.smallIcon} />}
    </Tappable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const { colors, tones } = useTheme();
  const trackColor = { true: tones.accent.strong, false: colors.outline };
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={colors.thumb}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  stacked: { paddingTop: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    minHeight: sizes.target,
    paddingVertical: space.sm + space.xxs,
  },
});
