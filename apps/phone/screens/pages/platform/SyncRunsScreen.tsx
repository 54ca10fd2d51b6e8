import type { SyncRunSummary } from '@fleet/domain';
import { useEffect, useState } from 'react';
import { ChipRow } from '@/components/kit/ChipRow';
import { List } from '@/components/kit/List';
import { Page } from '@/components/kit/Page';
import { RunCard } from '@/components/platform/log/RunCard';
import { usePagedResource } from '@/hooks/usePagedResource';
import { PROGRESS_EVERY_MS } from '@/hooks/usePlatformConnection';
import { useResource } from '@/hooks/useResource';

const FILTERS = [
  { value: true, label: 'Changes and problems' },
  { value: false, label: 'All' },
];

export function SyncRunsScreen() {
  const [eventful, setEventful] = useState(true);
  const runs = usePagedResource<SyncRunSummary>('/sync-runs', { eventful });
  // A run that changes no record would stay "Under way", as the feeds would not tell of its end.
  const running = runs.items.find(({ status }) => status === 'running');
  const watch = { remember: false, everyMs: PROGRESS_EVERY_MS };
  const { data } = useResource<SyncRunSummary>(running ? `/sync-runs/${running.id}` : null, undefined, watch);
  const endedId = data?.finishedAt ? data.id : null;
  const { refresh } = runs;
  useEffect(() => {
    if (endedId) void refresh();
  }, [endedId, refresh]);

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
