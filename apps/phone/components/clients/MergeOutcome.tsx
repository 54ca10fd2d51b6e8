import {
  CLIENT_FIELD_LABELS,
  counted,
  formatCount,
  MERGE_FIELDS,
  type MergePreview,
  type MergeValues,
} from '@fleet/domain';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../kit/Card';
import { DetailRow } from '../kit/DetailRow';
import { Notice } from '../kit/Notice';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';
import { ClientNotes } from './ClientNotes';
import { FigureStrip } from './FigureStrip';
import { fieldText } from './wording';

/** The one client that a merge would leave. */
export function MergeOutcome({ preview, values }: { preview: MergePreview; values: MergeValues }) {
  const format = useFormat();
  const { totals, moves, notes, client, other } = preview;
  const mark = client.doNotRent ?? other.doNotRent;
  return (
    <Card>
      <Section icon="person-outline" title="After the merge">
        <FigureStrip
          figures={{
            Rentals: formatCount(totals.rentals),
            Spent: format.money(totals.spent),
            Owed: format.money(totals.owed),
          }}
        />
        {MERGE_FIELDS.filter((field) => values[field]).map((field) => (
          <DetailRow
            key={field}
            label={CLIENT_FIELD_LABELS[field]}
            value={fieldText(values, field, format)}
          />
        ))}
        {notes ? <ClientNotes notes={notes} /> : null}
        {mark && <Notice kind="error" icon="ban" title="The do-not-rent mark stays" message={mark.reason} />}
        <Text variant="caption">
          {`Moving across: ${counted(moves.bookings, 'booking')} and ${counted(moves.invoices, 'invoice')}. Both notes and any platform ids are kept, and you can undo the merge later.`}
        </Text>
      </Section>
    </Card>
  );
}
