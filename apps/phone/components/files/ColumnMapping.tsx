import type { TableLayout, TableMapping } from '@fleet/domain';
import { useState } from 'react';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { FieldFrame } from '../kit/form/FieldFrame';
import { Select } from '../kit/form/Select';
import { Notice } from '../kit/Notice';
import { Section } from '../kit/Section';

interface Props {
  layout: TableLayout;
  /** Why the server asks. */
  message?: string;
  busy: boolean;
  onDone: (mapping: TableMapping) => void;
}

const LEFT_OUT = 'none';

/** Which column of the file holds each field. */
export function ColumnMapping({ layout, message, busy, onDone }: Props) {
  const [mapping, setMapping] = useState<Record<string, number | null>>(() =>
    Object.fromEntries(layout.fields.map(({ key }) => [key, layout.mapping[key] ?? null])),
  );
  const [tried, setTried] = useState(false);
  const reason = message ? <Notice kind="warning" message={message} /> : null;
  const options = [
    { value: LEFT_OUT, label: 'Not in this file' },
    ...layout.columns.map(({ index, heading }) => ({
      value: String(index),
      label: heading || `Column ${index + 1}`,
    })),
  ];

  /** A column holds one field, so giving it to another takes it from the first. */
  function assign(key: string, choice: string) {
    const column = choice === LEFT_OUT ? null : Number(choice);
    const others = Object.entries(mapping).map(([other, own]) => [other, own === column ? null : own]);
    setMapping({ ...Object.fromEntries(others), [key]: column });
  }

  return (
    <Card>
      <Section icon="git-compare-outline" title="Match the columns">
        {!tried && reason}
        {layout.fields.map(({ key, label, required }) => {
          const samples = layout.columns.find(({ index }) => index === mapping[key])?.samples ?? [];
          return (
            <FieldFrame
              key={key}
              label={required ? `${label} (needed)` : label}
              hint={samples.length > 0 ? `For example: ${samples.join(' · ')}` : undefined}
            >
              <Select
                label={label}
                value={String(mapping[key] ?? LEFT_OUT)}
                options={options}
                onChange={(choice) => assign(key, choice)}
              />
            </FieldFrame>
          );
        })}
      </Section>
      {tried && !busy && reason}
      <Button
        label="Preview"
        icon="eye-outline"
        busy={busy}
        onPress={() => {
          setTried(true);
          onDone(mapping);
        }}
      />
    </Card>
  );
}
