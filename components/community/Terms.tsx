import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

export function Terms(): ReactNode {
  return (
    <Card isList>
      <ListRow
        icon="heart-outline"
        title="Be kind"
        detail="No harassment, hate, sexual content, or shaming of anyone’s body or numbers. We do not tolerate abuse."
      />
      <ListRow
        icon="medkit-outline"
        title="Share experience, not prescriptions"
        detail="Never tell someone to change or stop a medicine. That is for them and their care team."
      />
      <ListRow
        icon="lock-closed-outline"
        title="Keep it in the circle"
        detail="Do not pass on what others share, or post anyone’s personal details."
      />
      <ListRow
        icon="pricetag-outline"
        title="No selling"
        detail="No adverts, cures or referral links."
      />
      <ListRow
        icon="shield-checkmark-outline"
        title="Moderators read every report"
        detail="Three upheld reports hide a post and stop its author posting for 7 days. You are told why, and can appeal."
      />
    </Card>
  );
}
