import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { usePrograms } from '@/api/programs';
import { ProgramPicker } from '@/components/programs/ProgramPicker';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';

export default function ProgramsRoute(): ReactNode {
  const endsOnboarding = useLocalSearchParams<{ from?: string }>().from === 'onboarding';
  const picker = (
    <Loaded query={usePrograms()}>{({ programs }) => <ProgramPicker programs={programs} />}</Loaded>
  );
  if (!endsOnboarding) return <Screen title="Programs">{picker}</Screen>;

  const skip = <Button label="Skip for now" variant="soft" onPress={() => router.dismissTo('/')} />;
  return (
    <Screen title="Pick a program" leave="none" footer={skip}>
      {picker}
    </Screen>
  );
}
