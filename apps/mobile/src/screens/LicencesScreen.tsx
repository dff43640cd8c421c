import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListScreenLayout } from '../components/ListScreenLayout';
import { PageIntroduction } from '../components/PageIntroduction';
import { SectionHeading } from '../components/SectionHeading';
import { spacing } from '../theme';
import licences from './Licences/generated/licences.json';
import type { LicenceNotice } from './Licences/LicenceNotice';
import { LicenceRow } from './Licences/LicenceRow';

/** A string is a heading. */
const ITEMS: (string | LicenceNotice)[] = [
  'Icons and fonts',
  ...licences.assets,
  `Software · ${licences.packages.length}`,
  ...licences.packages,
];

export function LicencesScreen() {
  const [expandedNames, setExpandedNames] = useState<string[]>([]);

  function toggleNotice(name: string): void {
    setExpandedNames((names) =>
      names.includes(name) ? names.filter((other) => other !== name) : [...names, name],
    );
  }

  return (
    <ListScreenLayout
      title="Licences"
      data={ITEMS}
      extraData={expandedNames}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.name)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeading style={styles.heading}>{item}</SectionHeading>
        ) : (
          <LicenceRow
            notice={item}
            isExpanded={expandedNames.includes(item.name)}
            onToggle={() => toggleNotice(item.name)}
          />
        )
      }
      ListHeaderComponent={
        <PageIntroduction
          title="Licences"
          message="Aftertaste is built on open-source work. Thank you to everyone who makes it."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xl },
});
