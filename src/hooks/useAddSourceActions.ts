import { useNavigation } from '@react-navigation/native';
import type { MenuItem } from '@/components/MenuSheet';

export function useAddSourceActions(): MenuItem[] {
  const navigation = useNavigation();
  return [
    {
      label: 'Find DLNA servers',
      description: 'Finds most NAS drives automatically',
      icon: 'access-point-network',
      onPress: () => navigation.navigate('DlnaDiscovery'),
    },
    {
      label: 'Add HTTP folder',
      description: 'Enter a web folder’s address',
      icon: 'folder-network-outline',
      onPress: () => navigation.navigate('AddHttpSource'),
    },
  ];
}
