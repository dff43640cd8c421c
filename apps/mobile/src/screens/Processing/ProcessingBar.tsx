import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BarButton, NavigationBar } from '../../components/NavigationBar';

export function ProcessingBar({ trailing }: { trailing?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <NavigationBar
      leading={<BarButton label="Close" onPress={() => navigation.goBack()} />}
      trailing={trailing}
    />
  );
}
