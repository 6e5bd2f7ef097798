import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/services';
import { useShowToast } from '@/context/toasts';
import { PLATFORM_NAMES, type HealthPlatform } from '@/core/devices/link';
import type { AccessProblem } from '@/core/devices/progress';

const WHERE_TO_GRANT: Record<HealthPlatform, string> = {
  appleHealth:
    'In the Health app, tap your picture, then Apps, then Evenkeel, and turn on what you want to share.',
  healthConnect:
    'In Health Connect, tap App permissions, then Evenkeel, and allow what you want to share.',
};

export function AccessHelp({ problem }: { problem: AccessProblem }): ReactNode {
  const { platform, openSettings } = useServices().healthSource;
  const showToast = useShowToast();
  const name = PLATFORM_NAMES[platform];
  const where = WHERE_TO_GRANT[platform];

  const { title, text } = {
    refused: { title: 'Access was not granted', text: `${where} You can still log by hand.` },
    partial: { title: 'Some data is not shared', text: where },
    nothingFound: {
      title: 'Nothing found yet',
      text: `If you expected readings, access may be off. ${where}`,
    },
    needsUpdate: {
      title: `${name} needs an update`,
      text: 'Install or update it, then come back and connect.',
    },
    unavailable: {
      title: `${name} is not available`,
      text: 'This device does not support it. You can still log by hand, or import a sensor file.',
    },
  }[problem];

  const open = {
    label: problem === 'needsUpdate' ? `Get ${name}` : `Open ${name}`,
    onPress: () =>
      openSettings().catch(() => showToast({ text: `${name} did not open`, isError: true })),
  };
  return (
    <Notice
      tone={problem === 'partial' || problem === 'nothingFound' ? 'info' : 'warning'}
      title={title}
      text={text}
      action={problem === 'unavailable' ? undefined : open}
    />
  );
}
