import type { ReactNode } from 'react';
import { useDecideApplication } from '@/api/coaches';
import { AskFirst } from '@/components/ui/AskFirst';
import { Avatar } from '@/components/ui/Avatar';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { describeCaseload, titleOf, type RosterCoach } from '@/core/coaches/coach';

function Applicant({ coach }: { coach: RosterCoach }): ReactNode {
  const approval = useDecideApplication(coach.id, true);
  const refusal = useDecideApplication(coach.id, false);
  return (
    <Card>
      <ListRow title={coach.name} detail={titleOf(coach)} leading={<Avatar name={coach.name} />} />
      <Text>{coach.bio}</Text>
      <ErrorNotice error={approval.error} />
      <Row>
        <AskFirst
          title="Decline this application?"
          text={`${coach.name} can apply again.`}
          confirmLabel="Decline"
          write={refusal}
        >
          {(ask) => (
            <Button
              label="Decline"
              name={`Decline ${coach.name}`}
              variant="soft"
              tone="danger"
              fills
              onPress={ask}
            />
          )}
        </AskFirst>
        <Button
          label="Approve"
          name={`Approve ${coach.name}`}
          fills
          isBusy={approval.isPending}
          onPress={approval.mutate}
        />
      </Row>
    </Card>
  );
}

function ApprovedCoach({ coach }: { coach: RosterCoach }): ReactNode {
  const withdrawal = (
    <AskFirst
      title="Withdraw this approval?"
      text={`${coach.name} loses access to every member at once, and their consults are cancelled.`}
      confirmLabel="Withdraw approval"
      write={useDecideApplication(coach.id, false)}
    >
      {(ask) => (
        <IconButton
          icon="person-remove-outline"
          tone="danger"
          label={`Withdraw approval of ${coach.name}`}
          onPress={ask}
        />
      )}
    </AskFirst>
  );
  return (
    <ListRow
      title={coach.name}
      detail={describeCaseload(coach)}
      leading={<Avatar name={coach.name} />}
      trailing={withdrawal}
    />
  );
}

export function Roster({ coaches }: { coaches: RosterCoach[] }): ReactNode {
  const applicants = coaches.filter(({ approval }) => approval === 'waiting');
  const approved = coaches.filter(({ approval }) => approval === 'approved');
  return (
    <>
      <Section title="Applications">
        {applicants.length === 0 && (
          <Card isList>
            <ListRow
              icon="checkmark"
              tone="success"
              title="Nobody is waiting"
              detail="Members apply to coach from their Profile."
            />
          </Card>
        )}
        {applicants.map((coach) => (
          <Applicant key={coach.id} coach={coach} />
        ))}
      </Section>
      {approved.length > 0 && (
        <Section title="Approved">
          <Card isList>
            {approved.map((coach) => (
              <ApprovedCoach key={coach.id} coach={coach} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
