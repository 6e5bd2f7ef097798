import { useState, type ReactNode } from 'react';
import { useDecideApplication } from '@/api/coaches';
import { Avatar } from '@/components/ui/Avatar';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { titleOf, type RosterCoach } from '@/core/coaches/coach';
import { plural } from '@/core/wording';

function Applicant({ coach }: { coach: RosterCoach }): ReactNode {
  const decide = useDecideApplication(coach.id);
  return (
    <Card>
      <ListRow title={coach.name} detail={titleOf(coach)} leading={<Avatar name={coach.name} />} />
      <Text>{coach.bio}</Text>
      <ErrorNotice error={decide.error} />
      <Row>
        <Button
          label="Decline"
          name={`Decline ${coach.name}`}
          variant="soft"
          tone="danger"
          fills
          isDisabled={decide.isPending}
          onPress={() => decide.mutate(false)}
        />
        <Button
          label="Approve"
          name={`Approve ${coach.name}`}
          fills
          isDisabled={decide.isPending}
          onPress={() => decide.mutate(true)}
        />
      </Row>
    </Card>
  );
}

function ApprovedCoach({ coach }: { coach: RosterCoach }): ReactNode {
  const decide = useDecideApplication(coach.id);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ListRow
        title={coach.name}
        detail={`${titleOf(coach)} · ${plural(coach.memberCount, 'member')}`}
        leading={<Avatar name={coach.name} />}
        trailing={
          <IconButton
            icon="person-remove-outline"
            tone="danger"
            label={`Withdraw approval of ${coach.name}`}
            onPress={() => setIsAsking(true)}
          />
        }
      />
      {isAsking && (
        <ConfirmSheet
          title="Withdraw this approval?"
          text={`${coach.name} loses access to every member at once, and their consults are cancelled.`}
          confirm={{ label: 'Withdraw approval', onPress: () => decide.mutate(false) }}
          isBusy={decide.isPending}
          error={decide.error}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

export function Roster({ coaches }: { coaches: RosterCoach[] }): ReactNode {
  const applicants = coaches.filter(({ approval }) => approval === 'waiting');
  const approved = coaches.filter(({ approval }) => approval === 'approved');
  return (
    <>
      <Section title="Applications">
        {applicants.length === 0 && (
          <Text tone="neutral">None is waiting. Members apply from their Profile.</Text>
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
