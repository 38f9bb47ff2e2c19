import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonStyles } from '@/theme/commonStyles';
import { BarTitle } from './BarTitle';
import { RoundButton } from './RoundButton';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
}

export function StackHeader(props: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={[commonStyles.header, commonStyles.contentColumn]}>
      <RoundButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
      <BarTitle {...props} />
    </View>
  );
}
