import type { ReactElement } from 'react';
import { ChatScreen } from '../features/chat/screens/ChatScreen';
import { ChefProfileScreen } from '../features/chefs/screens/ChefProfileScreen';
import { FollowedChefsScreen } from '../features/chefs/screens/FollowedChefsScreen';
import { OriginSearchScreen } from '../features/discover/screens/OriginSearchScreen';
import { HandoffScreen } from '../features/handoff/screens/HandoffScreen';
import { ListingEditorScreen } from '../features/listingEditor/screens/ListingEditorScreen';
import { ListingScreen } from '../features/listings/screens/ListingScreen';
import { ModerationScreen } from '../features/moderation/screens/ModerationScreen';
import { ReportReviewScreen } from '../features/moderation/screens/ReportReviewScreen';
import { PickupPointEditorScreen } from '../features/pickupPoints/screens/PickupPointEditorScreen';
import { EditProfileScreen } from '../features/profile/screens/EditProfileScreen';
import { RateOrderScreen } from '../features/ratings/screens/RateOrderScreen';
import { BlockedUsersScreen } from '../features/safety/screens/BlockedUsersScreen';
import { DeleteAccountScreen } from '../features/safety/screens/DeleteAccountScreen';
import { ReportScreen } from '../features/safety/screens/ReportScreen';
import { AboutScreen } from '../features/settings/screens/AboutScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { OrderScreen } from '../features/tracking/screens/OrderScreen';
import { ShareBroadcaster } from '../features/shares/components/ShareBroadcaster';
import { useNotificationToasts } from '../features/inbox/hooks/useNotificationToasts';
import { useLocaleSync } from '../features/settings/hooks/useLocaleSync';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useOfflineAnnouncement } from '../hooks/useOfflineAnnouncement';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): ReactElement {
  useLiveUpdates();
  useOfflineAnnouncement();
  useNotificationToasts();
  useLocaleSync();

  return (
    <>
      <ShareBroadcaster />
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="OriginSearch" component={OriginSearchScreen} />
        <Stack.Screen name="Listing" component={ListingScreen} />
        <Stack.Screen name="ChefProfile" component={ChefProfileScreen} />
        <Stack.Screen name="FollowedChefs" component={FollowedChefsScreen} />
        <Stack.Screen name="Order" component={OrderScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="RateOrder" component={RateOrderScreen} />
        <Stack.Screen name="Handoff" component={HandoffScreen} />
        <Stack.Screen name="PickupPointEditor" component={PickupPointEditorScreen} />
        <Stack.Screen name="ListingEditor" component={ListingEditorScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="ReportReview" component={ReportReviewScreen} />
      </Stack.Navigator>
    </>
  );
}
