import type { PlatformConnection } from '@fleet/domain';
import { Card } from '@/components/kit/Card';
import { DateField } from '@/components/kit/form/DateField';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { PasswordField } from '@/components/kit/form/PasswordField';
import { SwitchField } from '@/components/kit/form/SwitchField';
import { useZodForm } from '@/components/kit/form/useZodForm';
import type { PlatformLink } from '@/hooks/usePlatformConnection';
import { connectSchema, HISTORY_FIELD, TOKEN_FIELD } from './fields';
import { ImportRows } from './ImportRows';
import { StatusCard } from './StatusCard';

interface Props {
  connection: PlatformConnection;
  link: PlatformLink;
  onConnected: () => void;
}

/** Asks with the token what the first import needs to know. */
export function ConnectForm({ connection, link, onConnected }: Props) {
  const { historyFrom, pricesIncludeVat } = connection;
  const form = useZodForm(connectSchema, { token: '', historyFrom, pricesIncludeVat });
  const { control } = form;
  return (
    <FormScreen
      title="Platform connection"
      form={form}
      submitLabel="Connect"
      onSubmit={async (values) => {
        await link.change(values);
        onConnected();
      }}
    >
      <StatusCard connection={connection} link={link} />
      <Card>
        <PasswordField control={control} {...TOKEN_FIELD} />
        <DateField control={control} {...HISTORY_FIELD} />
        <SwitchField
          control={control}
          name="pricesIncludeVat"
          label="Prices include VAT"
          hint="Usual in France: 120.00 paid by the driver is 100.00 plus 20% VAT."
        />
      </Card>
      <ImportRows latestRun={link.latestRun} />
    </FormScreen>
  );
}
