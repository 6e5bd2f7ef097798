import { useState, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { itemSoFar, toTypedItem, type TypedItem } from '@/components/foods/typedItem';
import { FieldRow } from '@/components/forms/FieldRow';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Input } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/layout';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { scaleItem } from '@/core/foods/food';
import { readDecimal } from '@/core/numbers';

type Figure = 'carbsG' | 'grams' | 'kcal';

const SHARES = { '½': 0.5, '1×': 1, '1½': 1.5, '2×': 2, '3×': 3 };
type Share = keyof typeof SHARES;
const SHARE_NAMES = Object.keys(SHARES) as Share[];

interface PlateItemProps {
  index: number;
  /** The usual portion, in words. */
  portion?: string;
  onRemove: () => void;
}

/** One food of the meal form. Changing its portion changes its carbs and energy in step. */
export function PlateItem({ index, portion, onRemove }: PlateItemProps): ReactNode {
  const { control, setValue } = useFormContext<{ items: TypedItem[] }>();
  const { errors, isSubmitted } = useFormState({ control });
  const typed = useWatch({ control, name: `items.${index}` });
  // Scaled from here each time, so that rounding does not build up.
  const [onePortion, setOnePortion] = useState(() => itemSoFar(typed));
  const [factor, setFactor] = useState(1);

  function set(figure: Figure, text: string): void {
    setValue(`items.${index}.${figure}`, text, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function scale(to: number, figures: Figure[]): void {
    const scaled = toTypedItem(scaleItem(onePortion, to));
    setFactor(to);
    for (const figure of figures) set(figure, scaled[figure]);
  }

  function type(figure: Figure, text: string): void {
    const amount = readDecimal(text) ?? 0;
    set(figure, text);
    if (figure !== 'grams') setOnePortion({ ...onePortion, [figure]: amount / factor });
    else if (amount > 0 && onePortion.grams > 0) {
      scale(amount / onePortion.grams, ['carbsG', 'kcal']);
    }
  }

  const input = (figure: Figure, label: string, unit?: string): ReactNode => (
    <Input
      label={label}
      unit={unit}
      value={typed[figure]}
      onChangeText={(text) => type(figure, text)}
      error={errors.items?.[index]?.[figure]?.message}
      inputMode="decimal"
      selectTextOnFocus
    />
  );

  return (
    <Card>
      <Row>
        <Column gap="xxs" fills>
          <Text variant="strong">{typed.name}</Text>
          {portion ? (
            <Text variant="small" tone="neutral">
              Usual portion: {portion}
            </Text>
          ) : null}
        </Column>
        <IconButton
          icon="close-circle-outline"
          tone="neutral"
          label={`Remove ${typed.name}`}
          onPress={onRemove}
        />
      </Row>
      <Segments
        options={Object.fromEntries(SHARE_NAMES.map((share) => [share, share]))}
        value={SHARE_NAMES.find((share) => SHARES[share] === factor)}
        onChange={(share: Share) => scale(SHARES[share], ['grams', 'carbsG', 'kcal'])}
      />
      <FieldRow>
        {input('grams', 'Portion', 'g')}
        {input('carbsG', 'Carbs', 'g')}
        {input('kcal', 'kcal')}
      </FieldRow>
    </Card>
  );
}
