import type { ReactNode } from 'react';
import { useMe } from '@/api/me';
import { useMealResponse } from '@/api/trends';
import { FigureRow, glucoseFigure } from '@/components/trends/FigureRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { GlucoseUnit } from '@/core/glucose/units';
import { NO_RESPONSE_REASONS, riseNumber, type MealResponse } from '@/core/trends/meals';

export function ResponseFigures({
  response,
  unit,
}: {
  response: MealResponse;
  unit: GlucoseUnit;
}): ReactNode {
  if (response.status !== 'measured') {
    return (
      <Text variant="small" tone="neutral">
        {NO_RESPONSE_REASONS[response.status]}
      </Text>
    );
  }
  return (
    <FigureRow
      figures={[
        glucoseFigure('Before', response.beforeMgdl, unit),
        { label: 'Peak rise', value: riseNumber(response.riseMgdl, unit), unit },
        glucoseFigure('At 2 hours', response.afterMgdl, unit),
      ]}
    />
  );
}

/** On a member's own meal. The form around it works offline, so a failure here stays quiet. */
export function MealResponseCard({ mealId }: { mealId: string }): ReactNode {
  const { glucoseUnit } = useMe();
  const { data: response, isError } = useMealResponse(mealId);
  return (
    <Card title="Glucose response">
      {response ? (
        <ResponseFigures response={response} unit={glucoseUnit} />
      ) : (
        <Text variant="small" tone="neutral">
          {isError
            ? 'This shows when you are online and the meal has been sent.'
            : 'Looking at the readings around this meal…'}
        </Text>
      )}
    </Card>
  );
}
