import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { DetailBar } from '../components/DetailBar';
import { cloudNames } from '../components/labels';
import { PageIntroduction } from '../components/PageIntroduction';
import { ScreenLayout } from '../components/ScreenLayout';
import { StateView } from '../components/StateView';
import { TextField } from '../components/TextField';
import { useCloudProvider, useDeleteAllData, useSyncStatus } from '../hooks/sync';
import type { StackScreenProps } from '../navigation/routes';
import { spacing } from '../theme';
import { DeletionScopeCard } from './DeleteAllData/DeletionScopeCard';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDataScreen({ navigation }: StackScreenProps<'DeleteAllData'>) {
  const [confirmation, setConfirmation] = useState('');
  const isSyncEnabled = useSyncStatus().state !== 'off';
  const cloudName = cloudNames[useCloudProvider()];
  const deleteAllData = useDeleteAllData();

  if (deleteAllData.isSuccess) {
    return (
      <ScreenLayout footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <StateView
          icon="check"
          tone="liked"
          title="Your data is deleted"
          message={
            isSyncEnabled
              ? `This phone is clear. ${cloudName} and your other phones follow as they sync.`
              : 'Ready for your next meal.'
          }
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      header={<DetailBar />}
      footer={
        <Button
          variant="destructive"
          label={isSyncEnabled ? 'Delete from every device' : 'Delete from this phone'}
          isDisabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
          isBusy={deleteAllData.isPending}
          onPress={() => deleteAllData.mutate()}
        />
      }
      contentStyle={styles.content}
    >
      <PageIntroduction
        title="Delete all data"
        message="This can’t be undone. To keep a copy, export your reviews first."
      />
      <DeletionScopeCard isSyncEnabled={isSyncEnabled} />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {deleteAllData.isError && (
        <Banner tone="error" icon="warning" message="Couldn’t delete everything. Try again." />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: 0 },
});
