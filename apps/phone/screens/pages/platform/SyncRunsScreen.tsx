import type { SyncRunSummary } from '@fleet/domain';
import { useState } from 'react';
import { ChipRow } from '@/components/kit/ChipRow';
import { List } from '@/components/kit/List';
import { Page } from '@/components/kit/Page';
import { RunCard } from '@/components/platform/log/RunCard';
import { usePagedResource } from '@/hooks/usePagedResource';

const FILTERS = [
  { value: true, label: 'Changes and problems' },
  { value: false, label: 'All' },
];

export function SyncRunsScreen() {
  const [eventful, setEventful] = useState(true);
  const runs = usePagedResource<SyncRunSummary>('/sync-runs', { eventful });
  return (
    <Page title="Sync log" scroll={false}>
      <List
        header={<ChipRow label="Runs" options={FILTERS} value={eventful} onChange={setEventful} />}
        items={runs.items}
        keyOf={(run) => run.id}
        renderItem={(run) => <RunCard run={run} />}
        empty={{
          icon: 'list-outline',
          title: 'Nothing imported yet',
          message: 'Each sync and file will be listed here, with what it did to every rental.',
        }}
        loading={runs.loading}
        error={runs.error}
        loadingMore={runs.loadingMore}
        onEndReached={runs.loadMore}
        onRefresh={runs.refresh}
      />
    </Page>
  );
}
