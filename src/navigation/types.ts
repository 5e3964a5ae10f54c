import type { ReportTargetType } from '@porchplate/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Discover: undefined;
  Orders: undefined;
  Today: undefined;
  Dishes: undefined;
  Points: undefined;
  Inbox: undefined;
  Profile: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  CodeEntry: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  OriginSearch: undefined;
  Listing: { listingId: string; quantity?: number };
  ChefProfile: { chefId: string };
  FollowedChefs: undefined;
  /** Shows the customer's or the chef's view, by the user's role in the order. */
  Order: { orderId: string; isJustCreated?: boolean };
  Chat: { orderId: string };
  RateOrder: { orderId: string };
  Handoff: { orderId: string };
  PickupPointEditor: { pickupPointId?: string };
  ListingEditor: { listingId?: string; sourceListingId?: string };
  Report: { targetType: ReportTargetType; targetId: string };
  /** isChef presets the "I cook" switch. */
  EditProfile: { isChef: boolean } | undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Moderation: undefined;
  ReportReview: { reportId: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
