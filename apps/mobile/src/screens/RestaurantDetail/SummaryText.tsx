import { AppText } from '../../components/AppText';
import { findMentions, splitAtMentions } from '../../domain/mentions';
import { useDishSummaries } from '../../hooks/restaurants';

/** The summary with its dish names in bold, so that it can be scanned at the table. */
export function SummaryText({ restaurantId, summary }: { restaurantId: string; summary: string }) {
  const dishNames = useDishSummaries(restaurantId).data?.map(({ name }) => name) ?? [];
  return (
    <AppText selectable>
      {splitAtMentions(summary, findMentions(summary, dishNames)).map(({ text, mention }) =>
        mention === null ? (
          text
        ) : (
          <AppText key={mention.start} preset="bodyStrong">
            {text}
          </AppText>
        ),
      )}
    </AppText>
  );
}
