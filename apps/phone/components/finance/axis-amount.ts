/** Short enough for a chart's axis. By hand, because Hermes lacks Intl's compact notation on iOS. */
export function axisAmount(amount: number): string {
  const [unit, mark] = amount >= 1e6 ? [1e6, 'M'] : amount >= 1e3 ? [1e3, 'k'] : [1, ''];
  return `${Number((amount / unit).toFixed(2))}${mark}`;
}
