import { Text as NativeText, type TextProps } from 'react-native';
import { tones, type Tone } from '@/theme/tones';

const VARIANTS = {
  title: ['text-2xl font-black uppercase tracking-tight', 'text-ink'],
  heading: ['text-base font-black uppercase tracking-tight', 'text-ink'],
  figure: ['text-xl font-black tracking-tight', 'text-ink'],
  strong: ['text-[15px] font-bold leading-[21px]', 'text-ink'],
  body: ['text-[15px] leading-[21px]', 'text-ink'],
  caption: ['text-[13px] leading-[18px]', 'text-muted'],
  label: ['text-label font-extrabold uppercase tracking-wider', 'text-muted'],
} as const;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  /** Replaces the variant's colour. A colour in `className` would compete with it. */
  tone?: Tone | 'ink' | 'onPrimary';
}

const PLAIN_TONES = { ink: 'text-ink', onPrimary: 'text-onPrimary' };

export function Text({ variant = 'body', tone, className = '', ...rest }: Props) {
  const [shape, usualColor] = VARIANTS[variant];
  const color = tone === 'ink' || tone === 'onPrimary' ? PLAIN_TONES[tone] : tone && tones[tone].text;
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      className={`${shape} ${color ?? usualColor} ${className}`}
      {...rest}
    />
  );
}
