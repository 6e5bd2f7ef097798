import { LOOKS, type Look } from '@/components/entries/looks';

export interface FormLink extends Look {
  title: string;
  href: string;
}

/** Everything that can be logged by hand, under the name that a member would look for. */
export const FORM_LINKS = {
  glucose: { ...LOOKS.glucose, title: 'Glucose', href: '/log/glucose' },
  meal: { ...LOOKS.meal, title: 'Meal', href: '/log/meal' },
  medicine: { ...LOOKS.medicine, title: 'Medicine', href: '/log/medicine' },
  bloodPressure: { ...LOOKS.vital, title: 'Blood pressure', href: '/log/vital?kind=bp' },
  activity: { ...LOOKS.activity, title: 'Activity', href: '/log/activity' },
  steps: { ...LOOKS.activity, title: 'Steps', href: '/log/activity?kind=steps' },
  weight: { ...LOOKS.weight, title: 'Weight', href: '/log/vital?kind=weight' },
  sleep: { ...LOOKS.sleep, title: 'Sleep', href: '/log/sleep' },
  heartRate: { ...LOOKS.vital, title: 'Heart rate', href: '/log/vital?kind=heartRate' },
  hba1c: { ...LOOKS.vital, title: 'HbA1c', href: '/log/vital?kind=hba1c' },
} satisfies Record<string, FormLink>;
