import { counted, KNOWN_PLATFORMS, OTHER_PLATFORM, platformName, type RentalImport } from '@fleet/domain';
import { View } from 'react-native';
import type { TableFile } from '@/components/files/useTableFile';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { ChipRow } from '@/components/kit/ChipRow';
import { FieldFrame } from '@/components/kit/form/FieldFrame';
import { Section } from '@/components/kit/Section';
import { Text } from '@/components/kit/Text';
import { useShowMore } from '@/components/kit/useShowMore';
import { OutcomeCard } from './OutcomeCard';
import { RunFigures } from './RunFigures';

const SOURCES = KNOWN_PLATFORMS.map((value) => ({
  value,
  label: value === OTHER_PLATFORM ? 'Another' : platformName(value),
}));
const VAT_BASES = [
  { value: true, label: 'Include VAT' },
  { value: false, label: 'Exclude VAT' },
];
const VAT_HINTS = {
  request: 'As you chose.',
  heading: 'The heading of the price column says so.',
  connection: 'The file does not say, so check this: it decides your revenue.',
};

/** How the file was read and what importing it would do. Nothing is saved yet. */
export function FilePreview({ preview, file }: { preview: RentalImport; file: TableFile<RentalImport> }) {
  const { shown, moreButton } = useShowMore(preview.outcomes);
  const total = preview.imported + preview.updated + preview.skipped;
  const answer = (fields: Record<string, unknown>) => file.busy || file.answer(fields);

  return (
    <>
      <Card>
        <FieldFrame
          label="The file is from"
          hint={`${preview.sourceKnown ? '' : 'The file does not say, so choose. '}This is how a later sync or file recognises these rentals and does not double them.`}
        >
          <ChipRow
            wrap
            label="Platform"
            options={SOURCES}
            value={preview.sourceKnown ? preview.source : null}
            onChange={(source) => answer({ source })}
          />
        </FieldFrame>
        <FieldFrame label="Its prices" hint={VAT_HINTS[preview.vatBasisFrom]}>
          <ChipRow
            wrap
            label="Prices"
            options={VAT_BASES}
            value={preview.pricesIncludeVat}
            onChange={(pricesIncludeVat) => answer({ pricesIncludeVat })}
          />
        </FieldFrame>
        <Button
          compact
          variant="secondary"
          icon="git-compare-outline"
          label="Change columns"
          onPress={() => file.changeColumns(preview.layout)}
        />
      </Card>
      <Section icon="eye-outline" title="Preview">
        <RunFigures run={preview} />
        <View className="gap-3">
          {shown.map((rental, place) => (
            <OutcomeCard key={place} rental={rental} />
          ))}
          {moreButton}
        </View>
        {total > preview.outcomes.length && !moreButton && (
          <Text variant="caption">{`These are the first of ${counted(total, 'row')}. The log will list them all.`}</Text>
        )}
      </Section>
    </>
  );
}
