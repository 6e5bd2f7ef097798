import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useOpenings } from '@/api/consults';
import { useMe } from '@/api/me';
import { PremiumNotice } from '@/components/billing/PremiumNotice';
import { WithCalls } from '@/components/calls/WithCalls';
import { BookingSheet } from '@/components/consults/BookingSheet';
import { SlotPicker, type ChosenSlot } from '@/components/consults/SlotPicker';
import { Loaded } from '@/components/ui/Loaded';
import { OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { SPECIALTY_LABELS, type Specialty } from '@/core/coaches/coach';

const openPaywall = (): void => router.push('/paywall');

export function BookConsult(): ReactNode {
  const isPremium = useMe().plan === 'premium';
  const [specialty, setSpecialty] = useState<Specialty>('doctor');
  const [chosen, setChosen] = useState<ChosenSlot>();
  const query = useOpenings(specialty);
  return (
    <Screen title="Book consult" leave="close">
      <WithCalls>
        {!isPremium && <PremiumNotice text="Consults are part of Premium." />}
        {query.data && <OfflineNotice text="Reconnect to book one of these times." />}
        <Segments options={SPECIALTY_LABELS} value={specialty} onChange={setSpecialty} />
        <Loaded query={query}>
          {(openings) => (
            <SlotPicker openings={openings} onChoose={isPremium ? setChosen : openPaywall} />
          )}
        </Loaded>
      </WithCalls>
      {chosen && <BookingSheet {...chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
