import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

/** What a member agrees to, once, before anything of theirs reaches the AI. */
export function AiTerms(): ReactNode {
  return (
    <Card isList>
      <ListRow
        icon="sparkles-outline"
        title="To read a log, the AI gets"
        detail="The text, photo or recording, and your list of medicines. Not your name."
      />
      <ListRow
        icon="chatbubbles-outline"
        title="To coach you, it gets"
        detail="What you write to it, your conditions and goals, and each day a summary of your last 7 days."
      />
      <ListRow
        icon="checkmark-done-outline"
        title="You have the last word"
        detail="It can be wrong. Nothing is logged until you check it and save."
      />
      <ListRow
        icon="toggle-outline"
        title="Your choice"
        detail="You agree once, and can turn it off in Profile."
      />
    </Card>
  );
}
