import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/kit/Card';
import { DateField } from '@/components/kit/form/DateField';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { useZodForm } from '@/components/kit/form/useZodForm';
import { PendingPage } from '@/components/kit/PendingPage';
import { Text } from '@/components/kit/Text';
import { HISTORY_FIELD, historySchema } from '@/components/platform/connection/fields';
import { useSyncNow } from '@/components/platform/connection/useSyncNow';
import { usePlatformConnection, type PlatformLink } from '@/hooks/usePlatformConnection';

function HistoryForm({ historyFrom, link }: { historyFrom: string; link: PlatformLink }) {
  const navigation = useNavigation();
  const syncNow = useSyncNow(link);
  const form = useZodForm(historySchema, { historyFrom });
  return (
    <FormScreen
      title="History"
      form={form}
      onSubmit={async (values) => {
        await link.change(values);
        if (values.historyFrom < historyFrom) void syncNow();
        navigation.goBack();
      }}
    >
      <Card>
        <DateField control={form.control} {...HISTORY_FIELD} />
      </Card>
      <Text variant="caption">A later date removes nothing that is already imported.</Text>
    </FormScreen>
  );
}

export function PlatformHistoryScreen() {
  const link = usePlatformConnection();
  return link.connection ? (
    <HistoryForm historyFrom={link.connection.historyFrom} link={link} />
  ) : (
    <PendingPage title="History" error={link.error} onRetry={link.refresh} />
  );
}
