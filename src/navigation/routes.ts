import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabRoutes = {
  Map: {pointId?: string} | undefined;
  Search: undefined;
  Converter: {pointId?: string} | undefined;
  Lots: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PointDetail: {pointId: string};
  /** An unknown `lotId` starts a new lot, tied to `tiePointId` if that is given. */
  LotEditor: {lotId: string; tiePointId?: string};
  TiePoint: undefined;
  PasteTitle: undefined;
  CheckClosure: undefined;
  StakeOut: undefined;
  ImportPoints: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
