import { Card } from '@/components/kit/Card';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { PasswordField } from '@/components/kit/form/PasswordField';
import { useZodForm } from '@/components/kit/form/useZodForm';
import { TOKEN_FIELD, tokenSchema } from '@/components/platform/connection/fields';
import { useSyncNow } from '@/components/platform/connection/useSyncNow';
import { usePlatformConnection } from '@/hooks/usePlatformConnection';
import type { PageProps } from '@/navigation/routes';

export function PlatformTokenScreen({ navigation }: PageProps<'PlatformToken'>) {
  const link = usePlatformConnection();
  const syncNow = useSyncNow(link);
  const form = useZodForm(tokenSchema, { token: '' });
  return (
    <FormScreen
      title="Replace the token"
      form={form}
      submitLabel="Save and sync"
      onSubmit={async (values) => {
        await link.change(values);
        void syncNow();
        navigation.goBack();
      }}
    >
      <Card>
        <PasswordField control={form.control} autoFocus {...TOKEN_FIELD} />
      </Card>
    </FormScreen>
  );
}
