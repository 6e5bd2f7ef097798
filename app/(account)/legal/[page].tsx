import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useContactEmail } from '@/api/operator';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PRIVACY, TERMS } from '@/constants/legal';

export default function LegalRoute(): ReactNode {
  const { page } = useLocalSearchParams<{ page: string }>();
  const contactEmail = useContactEmail();
  const { title, sections } = page === 'privacy' ? PRIVACY : TERMS;
  return (
    <Screen title={title}>
      {Object.entries(sections).map(([heading, text]) => (
        <Section key={heading} title={heading}>
          <Text tone="neutral">{text}</Text>
        </Section>
      ))}
      {contactEmail !== undefined && (
        <Section title="Questions">
          <Text tone="neutral" selectable>
            Write to {contactEmail}.
          </Text>
        </Section>
      )}
    </Screen>
  );
}
