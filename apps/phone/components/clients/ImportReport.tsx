import {
  CLIENT_ROW_OUTCOMES,
  formatCount,
  type ClientImport,
  type ClientImportRow,
  type ClientRowOutcome,
} from '@fleet/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { Badge } from '../kit/Badge';
import { ChipRow } from '../kit/ChipRow';
import { Columns } from '../kit/Columns';
import { List } from '../kit/List';
import { StatTile } from '../kit/StatTile';
import { Text } from '../kit/Text';
import { joined } from './wording';

const LOOKS: Record<ClientRowOutcome, { label: string; tone: Tone }> = {
  created: { label: 'New', tone: 'success' },
  updated: { label: 'Filled in', tone: 'primary' },
  unchanged: { label: 'Known', tone: 'neutral' },
  skipped: { label: 'Skipped', tone: 'warning' },
};

function Row({ row: { line, name, outcome, reason } }: { row: ClientImportRow }) {
  return (
    <View accessible className="gap-1 rounded-field border border-line bg-card p-3">
      <View className="flex-row items-center gap-3">
        <Text variant="strong" numberOfLines={1} className="flex-1">
          {name || 'No name'}
        </Text>
        <Badge {...LOOKS[outcome]} />
      </View>
      <Text variant="caption">{joined([`Line ${line}`, reason])}</Text>
    </View>
  );
}

/** What becomes, or became, of each row of a clients file. */
export function ImportReport({ report, header }: { report: ClientImport; header: ReactNode }) {
  const [outcome, setOutcome] = useState<ClientRowOutcome>();
  const { outcomes } = report;
  const present = CLIENT_ROW_OUTCOMES.filter((value) => outcomes[value] > 0);
  const rows = report.rows.filter((row) => !outcome || row.outcome === outcome);
  const total = outcome ? outcomes[outcome] : report.imported + report.updated + report.skipped;
  const options = present.map((value) => ({ value, label: LOOKS[value].label, count: outcomes[value] }));

  return (
    <List
      header={
        <>
          {header}
          <Columns count={3}>
            <StatTile label="New" tone="success" value={formatCount(outcomes.created)} />
            <StatTile label="Matched" value={formatCount(outcomes.updated + outcomes.unchanged)} />
            <StatTile
              label="Skipped"
              tone={outcomes.skipped > 0 ? 'warning' : undefined}
              value={formatCount(outcomes.skipped)}
            />
          </Columns>
          {(present.length > 1 || outcome) && (
            <ChipRow
              label="Rows"
              options={[{ value: undefined, label: 'All' }, ...options]}
              value={outcome}
              onChange={setOutcome}
            />
          )}
        </>
      }
      items={rows}
      keyOf={(row) => String(row.line)}
      renderItem={(row) => <Row row={row} />}
      empty={{ icon: 'document-outline', title: 'No rows to show' }}
      footer={
        rows.length < total && (
          <Text variant="caption" className="text-center">
            {`${formatCount(rows.length)} of ${formatCount(total)} rows are listed. The figures count them all.`}
          </Text>
        )
      }
    />
  );
}
