import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDoctorReport } from '@/api/trends';
import { LOOKS } from '@/components/entries/looks';
import { PeriodBar } from '@/components/trends/DateBar';
import { LoadedDays } from '@/components/trends/LoadedDays';
import { reportPage } from '@/components/trends/report/page';
import type { TrendScreenProps } from '@/components/trends/TrendRoute';
import { usePeriod } from '@/components/trends/usePeriod';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/context/services';
import { sum } from '@/core/numbers';
import { showsTypicalDay } from '@/core/trends/glucose';
import type { DoctorReport } from '@/core/trends/report';
import { plural } from '@/core/wording';

/** 14 days is the period that clinics ask for. */
const REPORT_SPANS = { '14': '14 days', '30': '30 days', '90': '90 days' };

function counted(count: number, what: string): string {
  return count > 0 ? plural(count, what) : 'None recorded';
}

function Contents({ report }: { report: DoctorReport }): ReactNode {
  const { glucose, typicalDay, lows, vitals, medications } = report;
  const measurements = sum(Object.values(vitals).map(({ count }) => count));
  return (
    <Card title="In the report" isList>
      <ListRow
        {...LOOKS.glucose}
        title="Ranges and averages"
        detail={counted(glucose.count, 'reading')}
      />
      <ListRow
        icon="time-outline"
        tone={LOOKS.glucose.tone}
        title="A typical day"
        detail={showsTypicalDay(typicalDay.slots) ? 'Glucose by time of day' : 'Too few readings'}
      />
      <ListRow icon="arrow-down" tone="danger" title="Lows" detail={counted(lows.count, 'low')} />
      <ListRow
        {...LOOKS.weight}
        title="Weight and vitals"
        detail={counted(measurements, 'measurement')}
      />
      <ListRow
        {...LOOKS.medicine}
        title="Medicines"
        detail={counted(medications.length, 'current medicine')}
      />
    </Card>
  );
}

export function ReportScreen({ person, day, subtitle }: TrendScreenProps): ReactNode {
  const { sharePdf } = useServices();
  const choice = usePeriod(person.timezone, '14', day);
  const { period, today } = choice;
  const query = useDoctorReport(person.id, period);
  const sharing = useMutation({
    mutationFn: (report: DoctorReport) =>
      sharePdf({
        html: reportPage({ report, person, period, today }),
        fileName: `evenkeel-report-${choice.day}.pdf`,
      }),
  });

  const footer = (
    <>
      <ErrorNotice error={sharing.error} />
      <Button
        label="Share PDF"
        icon="share-outline"
        isBusy={sharing.isPending}
        isDisabled={!query.data}
        onPress={() => query.data && sharing.mutate(query.data)}
      />
    </>
  );

  return (
    <Screen title="Report for the doctor" subtitle={subtitle} footer={footer}>
      <PeriodBar choice={choice} spans={REPORT_SPANS} />
      <LoadedDays query={query}>{(report) => <Contents report={report} />}</LoadedDays>
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        text={`One or two pages in ${person.glucoseUnit}, made on this phone. They hold a name and health data, and go only where you send them.`}
      />
    </Screen>
  );
}
