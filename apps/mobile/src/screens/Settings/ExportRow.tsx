import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { formatCount } from '../../components/labels';
import { MenuRow } from '../../components/MenuRow';
import { useExportCsv } from '../../hooks/csvExport';
import { useReviewCount } from '../../hooks/reviews';
import { spacing } from '../../theme';

function describeExport(reviewCount: number | undefined, isExporting: boolean): string {
  if (isExporting) {
    return 'Preparing your file…';
  }
  if (reviewCount === undefined) {
    return 'Your reviews, for any spreadsheet';
  }
  return reviewCount === 0
    ? 'Nothing to export'
    : `${formatCount(reviewCount, 'review')}, for any spreadsheet`;
}

export function ExportRow() {
  const reviewCount = useReviewCount().data;
  const exportCsv = useExportCsv();
  return (
    <View style={exportCsv.isError && styles.rowWithError}>
      <MenuRow
        icon="export"
        title="Export CSV"
        subtitle={describeExport(reviewCount, exportCsv.isPending)}
        isDisabled={reviewCount === 0 || exportCsv.isPending}
        onPress={() => exportCsv.mutate()}
      />
      {exportCsv.isError && (
        <Banner
          tone="error"
          icon="warning"
          message="Couldn’t export your reviews. Check that this phone has free space, then try again."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rowWithError: { paddingBottom: spacing.md },
});
