import { counted, RENTAL_OUTCOMES, type RentalOutcome, type SyncRun } from '@fleet/domain';
import { useMemo, useState } from 'react';
import { Button } from '@/components/kit/Button';
import { ChipRow } from '@/components/kit/ChipRow';
import { List } from '@/components/kit/List';
import { Page } from '@/components/kit/Page';
import { PendingPage } from '@/components/kit/PendingPage';
import { OUTCOME_LOOKS, OutcomeCard } from '@/components/platform/log/OutcomeCard';
import { originOf } from '@/components/platform/log/RunCard';
import { RunFigures } from '@/components/platform/log/RunFigures';
import { problemsOf } from '@/components/platform/wording';
import { useFormat } from '@/hooks/useFormat';
import { usePagedResource } from '@/hooks/usePagedResource';
import { PROGRESS_EVERY_MS } from '@/hooks/usePlatformConnection';
import { usePlatformStatus } from '@/hooks/usePlatformStatus';
import { useResource } from '@/hooks/useResource';
import type { PageProps } from '@/navigation/routes';

function filtersOf(run: SyncRun) {
  const counts = { ...run, skipped: problemsOf(run) };
  return RENTAL_OUTCOMES.filter((value) => counts[value] > 0).map((value) => ({
    value,
    label: OUTCOME_LOOKS[value].label,
    count: counts[value],
  }));
}

export function SyncRunScreen({ route, navigation }: PageProps<'SyncRun'>) {
  const format = useFormat();
  const [outcome, setOutcome] = useState('');
  const path = `/sync-runs/${route.params.id}`;
  const { data: run, error, refresh } = useResource<SyncRun>(path, undefined, { remember: false });
  const running = run?.status === 'running';
  useResource(running ? path : null, undefined, { remember: false, everyMs: PROGRESS_EVERY_MS });
  const rentals = usePagedResource<RentalOutcome>(run && !running ? `${path}/outcomes` : null, { outcome });
  // A file can hold one id twice, or none.
  const rows = useMemo(() => [...rentals.items.entries()], [rentals.items]);
  const waiting = usePlatformStatus()?.reviewCount ?? 0;
  if (!run) return <PendingPage title="Sync" error={error} onRetry={refresh} />;

  const filters = filtersOf(run);
  const decide = { label: `Decide ${counted(waiting, 'item')}`, onPress: () => navigation.navigate('Inbox') };
  return (
    <Page
      title={format.instant(run.at)}
      caption={originOf(run)}
      scroll={false}
      footer={waiting > 0 && <Button icon="notifications-outline" {...decide} />}
    >
      <List
        header={
          <>
            <RunFigures run={run} />
            {filters.length > 1 && (
              <ChipRow
                label="Outcome"
                options={[{ value: '', label: 'All' }, ...filters]}
                value={outcome}
                onChange={setOutcome}
              />
            )}
          </>
        }
        items={rows}
        keyOf={([place]) => String(place)}
        renderItem={([, rental]) => <OutcomeCard rental={rental} />}
        empty={{
          icon: 'list-outline',
          title: running ? 'Under way' : 'No rentals to list',
          message: running ? 'The rentals are listed once it has ended.' : 'This run changed no booking.',
        }}
        loading={rentals.loading}
        error={rentals.error}
        loadingMore={rentals.loadingMore}
        onEndReached={rentals.loadMore}
        onRefresh={() => Promise.all([refresh(), rentals.refresh()])}
      />
    </Page>
  );
}
