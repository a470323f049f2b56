import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { EntryFilter } from '@/db/entries';
import type { InterruptedCapture } from '@/services/attachments';

export type TabRoutes = {
  Applications: undefined;
  Sync: undefined;
  Profiles: undefined;
};

/** A `round` is the round's name. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Without an application, it lists across all of them. */
  EntryList: { applicationId?: string; filter?: EntryFilter };
  EntryForm: {
    applicationId: string;
    entryId?: string;
    assetId?: string;
    round?: string;
    /** Set where the system closed the app while this form's camera was open. */
    interrupted?: Pick<InterruptedCapture, 'fieldKey' | 'capture'>;
  };
  FindAsset: { scan?: boolean } | undefined;
  Asset: { assetId: string };
  Round: { applicationId: string; round: string };
  History: { entryId: string };
  Conflict: { entryId: string };
  /** With an id, it signs in to that existing profile. */
  AddProfile: { profileId?: string } | undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
