import { AppText, type AppTextProps } from './AppText';

/** The small grey heading above a group of rows or fields. */
export function SectionHeading(props: AppTextProps) {
  return <AppText role="heading" preset="captionStrong" color="textSecondary" {...props} />;
}
