import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';

interface ChoiceRowProps {
  title: string;
  detail: string;
  onPress?: () => void;
  /** A button of its own. Beside the row, since a screen reader cannot reach one inside it. */
  children: ReactNode;
}

export function ChoiceRow({ children, ...row }: ChoiceRowProps): ReactNode {
  return (
    <Row gap="xxs">
      <Column fills>
        <ListRow {...row} trailing={<View />} />
      </Column>
      {children}
    </Row>
  );
}
