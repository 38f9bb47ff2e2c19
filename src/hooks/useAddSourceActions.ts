import { useNavigation } from '@react-navigation/native';
import type { MenuItem } from '@/components/MenuSheet';

export function useAddSourceActions(): MenuItem[] {
  const navigation = useNavigation();
  return [
    {
      label: 'Find DLNA servers',
      description: 'Most NAS boxes are found by themselves',
      icon: 'access-point-network',
      onPress: () => navigation.navigate('DlnaDiscovery'),
    },
    {
      label: 'Add HTTP folder',
      description: 'A folder that a web server lists',
      icon: 'folder-network-outline',
      onPress: () => navigation.navigate('AddHttpSource'),
    },
  ];
}
