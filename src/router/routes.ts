import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FilmListName } from '@/domain/film';
import type { DlnaContainer } from '@/services/dlna/types';

export type TabParamList = {
  Library: undefined;
  Downloads: undefined;
  Sources: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Edits the source if `sourceId` is given. */
  AddHttpSource: { sourceId: string } | undefined;
  DlnaDiscovery: undefined;
  /** `path` lists the containers from the root, which it excludes, to the one shown. */
  Browse: { sourceId: string; path?: DlnaContainer[] };
  /** A swipe moves through the list named `listName`. */
  FilmDetails: { filmId: string; listName: FilmListName };
  FixMatch: { filmId: string };
  Player: undefined;
  ApiKey: undefined;
  About: undefined;
};

export type PageProps<RouteName extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation` by declaration merging.
    interface RootParamList extends StackParamList {}
  }
}
