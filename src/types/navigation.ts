import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LinkIdentifier } from './links';
import type { RedirectRule } from './redirectRules';

export type MainTabParamList = {
  Links: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  MainTabs: NavigatorScreenParams<MainTabParamList> | undefined;
  LinkDetail: LinkIdentifier;
  /** The parameters fill in the form. */
  CreateLink: { url?: string; slug?: string; domain?: string | null } | undefined;
  EditLink: LinkIdentifier;
  RedirectRules: LinkIdentifier;
  /** `rules` are the link's rules as loaded. A `ruleIndex` of `null` adds a rule. */
  RedirectRuleForm: { link: LinkIdentifier; rules: RedirectRule[]; ruleIndex: number | null };
  ManageTags: undefined;
  MissingLinks: undefined;
  AddServer: undefined;
  EditServer: { serverId: string };
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
