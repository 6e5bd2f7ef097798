import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { refusalOf } from '@/api/http';
import { useGlucoseImport } from '@/api/imports';
import { ExportHelp } from '@/components/imports/ExportHelp';
import { ImportPreview, Skipped } from '@/components/imports/ImportReportView';
import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/layout';
import { Spinner } from '@/components/ui/Loaded';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/services';
import {
  DATE_ORDER_NEEDED,
  MAX_FILE_BYTES,
  type DateOrder,
  type ImportReport,
} from '@/core/devices/imports';
import { plural } from '@/core/wording';

const TITLE = 'Import a sensor file';

function DateOrderQuestion({
  text,
  onAnswer,
}: {
  text: string;
  onAnswer: (order: DateOrder) => void;
}): ReactNode {
  return (
    <Card gap="md">
      <Text variant="subheading">One question first</Text>
      <Text tone="neutral">{text}</Text>
      <Row>
        <Button label="Day first" variant="soft" fills onPress={() => onAnswer('dmy')} />
        <Button label="Month first" variant="soft" fills onPress={() => onAnswer('mdy')} />
      </Row>
    </Card>
  );
}

function Imported({ saved, duplicates, skipped }: ImportReport): ReactNode {
  return (
    <Screen title={TITLE} leave="close" footer={<Button label="Done" onPress={goBack} />}>
      <EmptyState
        icon="checkmark"
        tone="success"
        title={saved > 0 ? `${plural(saved, 'reading')} imported` : 'Nothing new to import'}
        text={
          duplicates > 0
            ? `${plural(duplicates, 'reading was', 'readings were')} already here, or deleted by you.`
            : 'You will find them in History and Trends.'
        }
      />
      <Skipped skipped={skipped} />
    </Screen>
  );
}

export function ImportFile(): ReactNode {
  const { pickFile } = useServices();
  const preview = useGlucoseImport('preview');
  const save = useGlucoseImport('save');
  const pick = useMutation({
    mutationFn: () => pickFile(MAX_FILE_BYTES),
    onSuccess: (file) => {
      save.reset();
      if (file?.bytes) preview.mutate({ bytes: file.bytes });
      else preview.reset();
    },
  });
  if (save.data) return <Imported {...save.data} />;

  const { data: report, variables: upload } = preview;
  const refusal = refusalOf(preview.error);
  const question = refusal?.code === DATE_ORDER_NEEDED ? refusal.message : undefined;
  const readAs = (dateOrder: DateOrder): void => upload && preview.mutate({ ...upload, dateOrder });
  const canSave = report !== undefined && upload !== undefined && report.readings > 0;

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      {canSave && (
        <Button
          label={`Import ${plural(report.readings, 'reading')}`}
          isBusy={save.isPending}
          onPress={() => save.mutate(upload)}
        />
      )}
      <Button
        label={pick.data ? 'Choose another file' : 'Choose a file'}
        variant={canSave || question ? 'plain' : 'filled'}
        isDisabled={pick.isPending || preview.isPending || save.isPending}
        onPress={pick.mutate}
      />
    </>
  );

  return (
    <Screen title={TITLE} subtitle={pick.data?.name} leave="close" footer={footer}>
      <OfflineNotice text="Importing a file needs a connection." />
      {pick.data?.bytes === null && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          text="This file is over the limit of 25 MB. Export a shorter period."
        />
      )}
      {question ? (
        <DateOrderQuestion text={question} onAnswer={readAs} />
      ) : (
        <ErrorNotice error={pick.error ?? preview.error} />
      )}
      {preview.isPending && <Spinner />}
      {report && <ImportPreview report={report} />}
      {report && upload?.dateOrder && (
        <Button
          label="Swap day and month"
          icon="swap-horizontal"
          variant="soft"
          isDisabled={save.isPending}
          onPress={() => readAs(upload.dateOrder === 'dmy' ? 'mdy' : 'dmy')}
        />
      )}
      {report && <Skipped skipped={report.skipped} />}
      {!report && !question && !preview.isPending && <ExportHelp />}
    </Screen>
  );
}
