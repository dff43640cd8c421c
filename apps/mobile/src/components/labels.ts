import type { RestaurantKind, Verdict } from '../domain/types';
import type { CloudProvider } from '../sync/SyncStore';

export const verdictLabels: Record<Verdict, string> = {
  liked: 'Liked',
  neutral: 'Neutral',
  disliked: 'Disliked',
};

/** Labels for a restaurant's kind and for a review's mode. */
export const kindLabels: Record<RestaurantKind, string> = {
  dineIn: 'Dine-in',
  takeaway: 'Takeaway',
  both: 'Both',
};

export const cloudNames: Record<CloudProvider, string> = {
  iCloud: 'iCloud',
  googleDrive: 'Google Drive',
};

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Formats a mean rating to one decimal: "4.0". */
export function formatRating(rating: number): string {
  return rating.toFixed(1);
}

/** Formats a count with its noun: "1 review", "1,204 reviews". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot, which never starts a line: "Dine-in · Old Town". */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join('\u00A0· ');
}

/** Joins the parts that are present into one accessibility label. */
export function joinLabelParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}
