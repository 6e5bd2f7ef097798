import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCircles } from '@/api/circles';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import type { Circle } from '@/core/circles/circle';
import { plural } from '@/core/wording';

function CircleCard({ id, title, topic, members, archived }: Circle): ReactNode {
  return (
    <Tappable onPress={() => router.push(`/circles/${id}`)}>
      <Card>
        <Row gap="md">
          <Avatar name={title} size={sizes.header} />
          <Column gap="sm" fills>
            <Column gap="xxs">
              <Text variant="strong">{title}</Text>
              <Text variant="small" tone="neutral" numberOfLines={2}>
                {topic}
              </Text>
            </Column>
            <Row gap="xs" wraps>
              <Tag icon="people" label={plural(members, 'member')} />
              {archived && <Tag label="Archived" />}
            </Row>
          </Column>
        </Row>
      </Card>
    </Tappable>
  );
}

function Group({ title, circles }: { title: string; circles: Circle[] }): ReactNode {
  if (circles.length === 0) return null;
  return (
    <Section title={title}>
      {circles.map((circle) => (
        <CircleCard key={circle.id} {...circle} />
      ))}
    </Section>
  );
}

export function CircleList(): ReactNode {
  return (
    <Loaded query={useCircles()}>
      {({ circles }) => (
        <>
          {circles.length === 0 && (
            <EmptyState
              icon="people-outline"
              title="No circles yet"
              text="Circles are groups of people in the same boat. New ones appear here."
            />
          )}
          <Group title="My circles" circles={circles.filter(({ isMember }) => isMember)} />
          <Group
            title="Open to join"
            circles={circles.filter(({ isMember, archived }) => !isMember && !archived)}
          />
        </>
      )}
    </Loaded>
  );
}
