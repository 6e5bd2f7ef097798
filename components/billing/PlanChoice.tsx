import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radii, space } from '@/constants/theme';
import { themedStyles } from '@/context/appearance';
import { PERIOD_LABELS } from '@/core/billing/purchase';
import type { StorePlan } from '@/services/billing';

interface PlanChoiceProps {
  plans: StorePlan[];
  chosen?: StorePlan;
  /** The one that the member already pays for. */
  current?: StorePlan;
  onChoose: (plan: StorePlan) => void;
}

export function PlanChoice({ plans, chosen, current, onChoose }: PlanChoiceProps): ReactNode {
  const styles = useStyles();
  if (plans.length === 0) return null;
  return (
    <Row role="radiogroup">
      {plans.map((plan) => {
        const isChosen = plan.id === chosen?.id;
        return (
          <Tappable
            key={plan.id}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(plan)}
            style={[styles.plan, isChosen && styles.chosen]}
          >
            <Row>
              <Text variant="label" fills>
                {PERIOD_LABELS[plan.period]}
              </Text>
              <Icon
                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isChosen ? 'accent' : 'neutral'}
              />
            </Row>
            <Text variant="heading">{plan.price}</Text>
            <Text variant="small" tone="neutral">
              {plan.id === current?.id ? `a ${plan.period} · Your plan` : `a ${plan.period}`}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  plan: {
    flex: 1,
    alignSelf: 'stretch',
    padding: space.sm + space.xs,
    borderRadius: radii.lg,
    borderWidth: space.xxs,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: tones.accent.strong, backgroundColor: tones.accent.soft },
}));
