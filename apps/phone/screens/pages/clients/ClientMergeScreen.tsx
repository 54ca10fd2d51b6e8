import {
  CLIENT_FIELD_LABELS,
  fullName,
  SUBJECT_OF,
  type MergeField,
  type MergePreview,
  type MergeResult,
} from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { ClientChoices } from '@/components/clients/ClientChoices';
import { MergeChoice, type Side } from '@/components/clients/MergeChoice';
import { MergeOutcome } from '@/components/clients/MergeOutcome';
import { PairMember } from '@/components/clients/PairMember';
import { useUndoMerge } from '@/components/clients/useUndoMerge';
import { fieldText } from '@/components/clients/wording';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { Page } from '@/components/kit/Page';
import { PendingPage } from '@/components/kit/PendingPage';
import { Section } from '@/components/kit/Section';
import { useDialogs } from '@/components/kit/useDialogs';
import { useCachedRecord } from '@/hooks/useCached';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useResource } from '@/hooks/useResource';
import type { PageProps } from '@/navigation/routes';

const TITLE = 'Merge';

function Comparison({ preview }: { preview: MergePreview }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { call } = useOnline();
  const { attempt, notify } = useDialogs();
  const undo = useUndoMerge();
  const [sides, setSides] = useState<Partial<Record<MergeField, Side>>>({});
  const [busy, setBusy] = useState(false);
  const { client, other, choices } = preview;
  const sideOf = (field: MergeField) => sides[field] ?? sides[SUBJECT_OF[field] ?? field] ?? 'client';
  const chosen = Object.fromEntries(choices.map((field) => [field, preview[sideOf(field)][field]]));

  async function merge() {
    setBusy(true);
    await attempt(async () => {
      const { mergeId } = await call<MergeResult>('POST', `/clients/${client.id}/merge`, {
        body: { otherId: other.id, values: chosen },
        what: 'Merging clients',
      });
      notify('Merged into one client', { label: 'Undo', onPress: () => undo(mergeId) });
      navigation.goBack();
    });
    setBusy(false);
  }

  return (
    <Page
      title={TITLE}
      caption="Two records, one person"
      footer={<Button icon="git-merge-outline" label="Merge" busy={busy} onPress={merge} />}
    >
      <Card>
        <PairMember client={client} />
        <View className="h-px bg-line" />
        <PairMember client={other} />
      </Card>
      {choices.length > 0 && (
        <Card>
          <Section icon="git-compare-outline" title="Choose what to keep">
            {choices.map((field) => (
              <MergeChoice
                key={field}
                label={CLIENT_FIELD_LABELS[field]}
                textOf={(side) => fieldText(preview[side], field, format) || 'None'}
                chosen={sideOf(field)}
                onChoose={(side) => setSides({ ...sides, [field]: side })}
              />
            ))}
          </Section>
        </Card>
      )}
      <MergeOutcome preview={preview} values={{ ...preview.values, ...chosen }} />
    </Page>
  );
}

/** Without `otherId` it first asks who the other record is. */
export function ClientMergeScreen({ route, navigation }: PageProps<'ClientMerge'>) {
  const { id, otherId } = route.params;
  const client = useCachedRecord('clients', id);
  const [query, setQuery] = useState('');
  const path = otherId ? `/clients/${encodeURIComponent(id)}/merge-preview` : null;
  const { data, error, refresh } = useResource<MergePreview>(path, { otherId }, { remember: false });

  if (!otherId) {
    return (
      <Page title="Merge with…" caption={client && fullName(client)} scroll={false}>
        <ClientChoices
          query={query}
          onQuery={setQuery}
          exceptId={id}
          onPick={(other) => navigation.setParams({ otherId: other.id })}
        />
      </Page>
    );
  }
  return data ? <Comparison preview={data} /> : <PendingPage title={TITLE} error={error} onRetry={refresh} />;
}
