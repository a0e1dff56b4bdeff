import { scaleSize } from '../../../ui/language/size-units';

export function sizeText(bytes: number): string {
  const { amount, decimals, unit } = scaleSize(bytes);
  return `${amount.toFixed(decimals)} ${unit}`;
}

/** Without `Intl`, whose first use takes longer than a small scan. */
export function countText(count: number, noun?: string): string {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return noun ? `${digits} ${noun}${count === 1 ? '' : 's'}` : digits;
}
