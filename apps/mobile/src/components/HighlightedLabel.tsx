import { Fragment } from 'react';
import { Text } from 'react-native';

import type { HighlightedText } from '../domain/highlight';
import { createThemedStyles } from '../theme';

/** Text with its search matches marked. It takes its font from the enclosing `AppText`. */
export function HighlightedLabel({ text, ranges }: HighlightedText) {
  const styles = useStyles();
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text style={styles.match}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { color: colors.primary, backgroundColor: colors.primaryTint },
}));
