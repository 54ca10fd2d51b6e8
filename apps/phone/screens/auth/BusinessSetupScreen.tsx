import { BUSINESS_DEFAULTS, businessFields } from '@fleet/domain';
import { useState } from 'react';
import { BusinessFields } from '@/components/business/BusinessFields';
import { placedByZone } from '@/components/business/regions';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { useZodForm } from '@/components/kit/form/useZodForm';
import { IconButton } from '@/components/kit/IconButton';
import { SettingsGroup } from '@/components/kit/SettingsGroup';
import { SettingsRow } from '@/components/kit/SettingsRow';
import { useDialogs } from '@/components/kit/useDialogs';
import { useSession } from '@/hooks/useSession';
import type { PageProps } from '@/navigation/routes';
import { deviceRegion } from '@/services/device-region';

const BLANK = { ...BUSINESS_DEFAULTS, name: '', legalId: '', address: '', invoicePrefix: 'INV' };

export function BusinessSetupScreen({ navigation }: PageProps<'BusinessSetup'>) {
  const { account, createBusiness, signOut } = useSession();
  const { attempt } = useDialogs();
  const [region] = useState(() => placedByZone(deviceRegion()));
  const form = useZodForm(businessFields, { ...BLANK, ...region });
  return (
    <FormScreen
      title="Business setup"
      caption={account?.email}
      actions={<IconButton icon="log-out-outline" label="Sign out" onPress={() => attempt(signOut)} />}
      form={form}
      onSubmit={createBusiness}
      submitLabel="Create business"
    >
      <SettingsGroup>
        <SettingsRow
          icon="ticket-outline"
          title="Joining a team?"
          caption="Enter your invitation code instead"
          onPress={() => navigation.navigate('JoinBusiness')}
        />
      </SettingsGroup>
      <BusinessFields form={form} />
    </FormScreen>
  );
}
