import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** What a screen reader says for a pressable card; its text by default. */
  label?: string;
  /** Wider gaps, for a card made of `Section`s. */
  sections?: boolean;
  className?: string;
}

export function Card({ children, onPress, label, sections = false, className = '' }: Props) {
  const look = `${sections ? 'gap-6' : 'gap-3'} rounded-card border border-line bg-card p-4 ${className}`;
  if (!onPress) return <View className={look}>{children}</View>;
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} className={`${look} active:bg-raised`}>
      {children}
    </Pressable>
  );
}
