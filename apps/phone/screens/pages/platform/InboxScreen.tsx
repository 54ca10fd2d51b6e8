import type { Review } from '@fleet/domain';
import { useState } from 'react';
import { ChipRow } from '@/components/kit/ChipRow';
import { List } from '@/components/kit/List';
import { Page } from '@/components/kit/Page';
import { GroupSheet } from '@/components/platform/inbox/GroupSheet';
import { ReviewCard } from '@/components/platform/inbox/ReviewCard';
import { useDecisions } from '@/components/platform/inbox/useDecisions';
import { ReminderList } from '@/components/reminders/ReminderList';
import { usePagedResource } from '@/hooks/usePagedResource';
import { usePlatformStatus } from '@/hooks/usePlatformStatus';
import { useReminders } from '@/hooks/useReminders';

export function InboxScreen() {
  const reviews = usePagedResource<Review>('/reviews');
  const toDecide = usePlatformStatus()?.reviewCount ?? reviews.items.length;
  const { reminders, refresh: refreshReminders } = useReminders();
  const { decide, sending } = useDecisions(reviews.refresh);
  const [group, setGroup] = useState<Review | null>(null);
  const [prefersReminders, setPrefersReminders] = useState(false);

  const hasBoth = reminders.length > 0 && toDecide > 0;
  const showsReminders = hasBoth ? prefersReminders : reminders.length > 0;
  const refresh = () => Promise.all([reviews.refresh(), refreshReminders()]);
  const sections = hasBoth && (
    <ChipRow
      label="Section"
      options={[
        { value: false, label: 'To decide', count: toDecide },
        { value: true, label: 'Reminders', count: reminders.length },
      ]}
      value={showsReminders}
      onChange={setPrefersReminders}
    />
  );

  if (showsReminders)
    return (
      <Page title="Inbox" onRefresh={refresh}>
        {sections}
        <ReminderList reminders={reminders} />
      </Page>
    );

  return (
    <Page title="Inbox" scroll={false}>
      <List
        header={sections}
        items={reviews.items}
        keyOf={(review) => review.id}
        renderItem={(review) => (
          <ReviewCard review={review} sending={sending} onDecide={decide} onShowGroup={setGroup} />
        )}
        empty={{
          icon: 'checkmark-done',
          title: 'Nothing is waiting',
          message: 'Conflicts, questions from an import and reminders will show here.',
        }}
        loading={reviews.loading}
        error={reviews.error}
        loadingMore={reviews.loadingMore}
        onEndReached={reviews.loadMore}
        onRefresh={refresh}
      />
      {group && <GroupSheet review={group} onClose={() => setGroup(null)} />}
    </Page>
  );
}
