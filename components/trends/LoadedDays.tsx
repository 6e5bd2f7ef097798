import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/layout';
import { Loaded, type LoadedProps } from '@/components/ui/Loaded';
import { OfflineNotice } from '@/components/ui/Notice';
import { opacities } from '@/constants/theme';

/** Dims the days chosen before while the next ones load, so that the page does not jump. */
export function LoadedDays<Data>({
  query,
  children,
}: LoadedProps<Data> & { query: { isPlaceholderData: boolean } }): ReactNode {
  return (
    <Loaded query={query}>
      {(data) => (
        <Column
          aria-busy={query.isPlaceholderData}
          style={query.isPlaceholderData && styles.outdated}
        >
          <OfflineNotice text="The newest entries may be missing until you reconnect." />
          {children(data)}
        </Column>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: opacities.disabled } });
