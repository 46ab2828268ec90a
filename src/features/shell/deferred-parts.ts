// All that isn't needed to sign in or see Discover. It is one download, because Expo moves whatever two
// downloads share into the first one.
export { ChatsScreen } from '@/features/chat/list/ChatsScreen';
export { ThreadScreen } from '@/features/chat/thread/ThreadScreen';
export { CommunityScreen } from '@/features/communities/detail/CommunityScreen';
export { EditCommunityScreen } from '@/features/communities/form/EditCommunityScreen';
export { NewCommunityScreen } from '@/features/communities/form/NewCommunityScreen';
export { NearbyCommunities } from '@/features/communities/NearbyCommunities';
export { OwnCommunitiesScreen } from '@/features/communities/OwnCommunitiesScreen';
export { RosterScreen } from '@/features/communities/roster/RosterScreen';
export { ConnectionsScreen } from '@/features/connections/ConnectionsScreen';
export { NearbyPeople } from '@/features/discover/NearbyPeople';
export { InboxScreen } from '@/features/inbox/InboxScreen';
export { MeScreen } from '@/features/me/MeScreen';
export { Onboarding } from '@/features/onboarding/Onboarding';
export { PersonScreen } from '@/features/people/PersonScreen';
export { PlanScreen } from '@/features/plans/detail/PlanScreen';
export { EditPlanScreen } from '@/features/plans/form/EditPlanScreen';
export { NewPlanScreen } from '@/features/plans/form/NewPlanScreen';
export { MyPlansScreen } from '@/features/plans/MyPlansScreen';
export { EditProfile } from '@/features/profile/EditProfile';
export { ReadingScreen } from '@/features/reading/ReadingScreen';
export { ReadingsScreen } from '@/features/reading/ReadingsScreen';
export { NotificationsScreen } from '@/features/settings/NotificationsScreen';
export { SettingsScreen } from '@/features/settings/SettingsScreen';
export { SignsScreen } from '@/features/signs/SignsScreen';
export { VerificationScreen } from '@/features/verification/VerificationScreen';
