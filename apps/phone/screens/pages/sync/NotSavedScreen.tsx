import { useMemo } from 'react';
import { List } from '@/components/kit/List';
import { Page } from '@/components/kit/Page';
import { WriteCard } from '@/components/sync/WriteCard';
import { useWorkspace } from '@/hooks/useFleet';
import { useQueuedWrites } from '@/hooks/useUnsaved';

export function NotSavedScreen() {
  const writes = useQueuedWrites();
  const { sync } = useWorkspace();
  const unsavedFirst = useMemo(
    () => [...writes.filter((write) => write.refusal), ...writes.filter((write) => !write.refusal)],
    [writes],
  );
  return (
    <Page
      title={unsavedFirst[0]?.refusal ? 'Not saved' : 'Unsent work'}
      caption="Only on this device"
      scroll={false}
    >
      <List
        items={unsavedFirst}
        keyOf={(write) => write.id}
        renderItem={(write) => <WriteCard write={write} />}
        onRefresh={sync}
        empty={{
          icon: 'cloud-done-outline',
          title: 'Everything is saved',
          message: 'Changes made offline wait here until the server has them.',
        }}
      />
    </Page>
  );
}
