import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { HealthPermissionStep } from '@/components/devices/HealthPermissionStep';
import { PROFILE_STEP_COUNT, ProfileSteps } from '@/components/onboarding/ProfileSteps';
import { StepCount } from '@/components/onboarding/StepScreen';
import { ReminderStep } from '@/components/reminders/ReminderStep';

const PERMISSION_STEPS = [HealthPermissionStep, ReminderStep];
const STEP_COUNT = PROFILE_STEP_COUNT + PERMISSION_STEPS.length;

export default function OnboardingRoute(): ReactNode {
  const [step, setStep] = useState(0);
  const Permission = PERMISSION_STEPS[step - PROFILE_STEP_COUNT];

  function advance(): void {
    if (step + 1 < STEP_COUNT) setStep(step + 1);
    else router.replace('/programs?from=onboarding');
  }

  return (
    <StepCount value={{ step, count: STEP_COUNT }}>
      {Permission ? (
        <Permission onDone={advance} />
      ) : (
        <ProfileSteps step={step} onBack={() => setStep(step - 1)} onDone={advance} />
      )}
    </StepCount>
  );
}
