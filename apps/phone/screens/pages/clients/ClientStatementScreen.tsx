import { field, fullName, statementQuery, type Client } from '@fleet/domain';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { WithClient } from '@/components/clients/WithClient';
import { Card } from '@/components/kit/Card';
import { ChipRow } from '@/components/kit/ChipRow';
import { DateField } from '@/components/kit/form/DateField';
import { SubmitButton } from '@/components/kit/form/SubmitButton';
import { useSubmit } from '@/components/kit/form/useSubmit';
import { useZodForm } from '@/components/kit/form/useZodForm';
import { Page } from '@/components/kit/Page';
import { Section } from '@/components/kit/Section';
import { useOnline } from '@/hooks/useOnline';
import { useToday } from '@/hooks/useToday';
import type { PageProps } from '@/navigation/routes';

const TITLE = 'Statement';
const ALL_TIME = { from: null, to: null };

const periodSchema = z
  .object({ from: field.day.nullable(), to: field.day.nullable() })
  .transform(({ from, to }): z.input<typeof statementQuery> => ({
    from: from ?? undefined,
    to: to ?? undefined,
  }))
  .pipe(statementQuery);

function usualPeriods(today: string) {
  const thisYear = Number(today.slice(0, 4));
  const years = [thisYear, thisYear - 1].map((year) => ({
    label: String(year),
    value: { from: `${year}-01-01`, to: `${year}-12-31` },
  }));
  return [{ label: 'All time', value: ALL_TIME }, ...years];
}

function StatementPage({ client }: { client: Client }) {
  const { share } = useOnline();
  const periods = usualPeriods(useToday());
  const form = useZodForm(periodSchema, ALL_TIME);
  const { control } = form;
  const { from, to } = useWatch({ control });
  const submit = useSubmit(form, (query) =>
    share(`/clients/${client.id}/statement`, {
      name: `Statement ${fullName(client)}.pdf`,
      query,
      what: 'Making a statement',
    }),
  );

  return (
    <Page
      title={TITLE}
      caption={fullName(client)}
      footer={<SubmitButton control={control} icon="share-outline" label="Share PDF" onPress={submit} />}
    >
      <Card>
        <Section icon="calendar-outline" title="Period">
          <ChipRow
            wrap
            label="Period"
            options={periods}
            value={periods.find(({ value }) => value.from === from && value.to === to)?.value}
            onChange={(period) => form.reset(period)}
          />
          <DateField control={control} name="from" label="From" />
          <DateField
            control={control}
            name="to"
            label="To"
            hint="Both days count. A booking is listed if it starts in the period."
          />
        </Section>
      </Card>
    </Page>
  );
}

export function ClientStatementScreen({ route }: PageProps<'ClientStatement'>) {
  return (
    <WithClient id={route.params.id} title={TITLE}>
      {(client) => <StatementPage client={client} />}
    </WithClient>
  );
}
