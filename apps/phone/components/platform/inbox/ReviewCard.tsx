import type { Review, ReviewOption } from '@fleet/domain';
import { Pressable, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { Columns } from '@/components/kit/Columns';
import { Icon } from '@/components/kit/Icon';
import { IconTile } from '@/components/kit/IconTile';
import { Text } from '@/components/kit/Text';
import { PairLines } from './PairLines';
import { REVIEW_LOOKS } from './review-looks';
import type { Decision } from './useDecisions';
import { useReviewLinks } from './useReviewLinks';

interface Props {
  review: Review;
  sending: Decision | null;
  onDecide: (review: Review, option: ReviewOption) => void;
  onShowGroup: (review: Review) => void;
}

const VARIANTS = { primary: 'main', neutral: 'secondary', danger: 'danger' } as const;

/** Roughly; buttons stack rather than break their labels. */
const widthOf = (label: string) => 30 + 7.5 * label.length;

function Version({ label, value }: { label: string; value: string }) {
  return (
    <View className="grow gap-1 rounded-field bg-page p-3">
      <Text variant="label">{label}</Text>
      <Text variant="strong">{value}</Text>
    </View>
  );
}

export function ReviewCard({ review, sending, onDecide, onShowGroup }: Props) {
  const { open, pages, options } = useReviewLinks(review, onShowGroup);
  const { dispute } = review;
  const choices = options.map((option): ButtonProps => ({
    label: option.label,
    variant: VARIANTS[option.tone],
    busy: sending?.reviewId === review.id && sending.choice === option.choice,
    onPress: () => sending ?? onDecide(review, option),
  }));
  const buttons = [...pages, ...choices];

  return (
    <View role="group" aria-label={review.title}>
      <Card>
        <Pressable role="button" disabled={!open} onPress={open} className="gap-2 active:opacity-70">
          <View className="flex-row items-center gap-3">
            <IconTile {...REVIEW_LOOKS[review.kind]} />
            <Text variant="strong" className="flex-1">
              {review.title}
            </Text>
            {open && <Icon name="chevron-forward" size={18} />}
          </View>
          {review.kind === 'conflict' && review.count === 1 ? (
            <PairLines review={review} />
          ) : (
            <Text tone="neutral">{review.explanation}</Text>
          )}
        </Pressable>
        {dispute && (
          <Columns>
            <Version label="Here" value={dispute.ours} />
            <Version label="Platform" value={dispute.theirs} />
          </Columns>
        )}
        <Columns minWidth={Math.max(...buttons.map(({ label }) => widthOf(label)))}>
          {buttons.map((button) => (
            <Button key={button.label} compact {...button} />
          ))}
        </Columns>
      </Card>
    </View>
  );
}
