import { Children, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { sizes } from '@/constants/theme';

/** Short fields side by side. With large text they wrap, so that no digit is cut off. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const minWidth = sizes.shortField * useWindowDimensions().fontScale;
  return (
    <Row wraps isTopAligned>
      {Children.map(children, (field) => (
        <Column fills style={{ minWidth }}>
          {field}
        </Column>
      ))}
    </Row>
  );
}
