import type { ReactNode } from 'react';
import { useExport, type ExportFormat } from '@/api/privacy';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { useIsOnline } from '@/context/connection';

interface ExportCardProps {
  format: ExportFormat;
  icon: IconName;
  title: string;
  detail: string;
}

export function ExportCard({ format, ...row }: ExportCardProps): ReactNode {
  const isOnline = useIsOnline();
  const download = useExport(format);
  return (
    <Card>
      <ListRow {...row} />
      <ErrorNotice error={download.error} />
      <Button
        label={`Export ${format.toUpperCase()}`}
        icon="share-outline"
        variant="soft"
        isBusy={download.isPending}
        isDisabled={!isOnline}
        onPress={download.mutate}
      />
    </Card>
  );
}
