import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useInterruptionGuard } from '../../components/interruptionGuard';
import { KindSelector } from '../../components/KindSelector';
import { BarButton, NavigationBar } from '../../components/NavigationBar';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextField } from '../../components/TextField';
import type { RestaurantListing } from '../../domain/types';
import { spacing } from '../../theme';
import { useRestaurantForm } from './useRestaurantForm';

export function RestaurantForm({ restaurant }: { restaurant: RestaurantListing | null }) {
  const navigation = useNavigation();
  const { control, setFocus, submitForm, isSaving } = useRestaurantForm(restaurant);
  const name = useController({ control, name: 'name' });
  const area = useController({ control, name: 'area' });
  const kind = useController({ control, name: 'kind' });
  useInterruptionGuard();

  return (
    <ScreenLayout
      header={
        <NavigationBar
          title={restaurant ? 'Edit restaurant' : 'New restaurant'}
          leading={<BarButton label="Cancel" onPress={() => navigation.goBack()} />}
        />
      }
      footer={<Button label="Save" isBusy={isSaving} onPress={submitForm} />}
      contentStyle={styles.content}
    >
      {!restaurant && <AppText color="textSecondary">Save it now, review it later.</AppText>}
      <TextField
        ref={name.field.ref}
        label="Name"
        value={name.field.value}
        error={name.fieldState.error?.message}
        onChangeText={name.field.onChange}
        onSubmitEditing={() => setFocus('area')}
        autoFocus={!restaurant}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
      />
      <TextField
        ref={area.field.ref}
        label="Area (optional)"
        placeholder="Neighbourhood"
        value={area.field.value}
        error={area.fieldState.error?.message}
        onChangeText={area.field.onChange}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <KindSelector value={kind.field.value} onChange={kind.field.onChange} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
