import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** One gallery, or the whole project when `galleryId` is absent. */
type Scope = { projectId: string; galleryId?: string };

export type ProjectsStackParamList = {
  Projects: undefined;
  Galleries: { projectId: string };
};

export type TabParamList = {
  ProjectsTab: NavigatorScreenParams<ProjectsStackParamList> | undefined;
  Snags: { projectId?: string } | undefined;
  Activity: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Gallery: { galleryId: string };
  Capture: { galleryId: string };
  PhotoViewer: { photoId: string; pinId?: string; isFromCapture?: boolean };
  ShareLinks: Scope;
  Members: undefined;
  SyncIssues: undefined;
  SignOff: Scope;
  SignOffHistory: Scope;
};

export type RootScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

export type TabScreenProps<Route extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Route>,
  RootScreenProps<'Tabs'>
>;

export type ProjectsScreenProps<Route extends keyof ProjectsStackParamList> = CompositeScreenProps<
  NativeStackScreenProps<ProjectsStackParamList, Route>,
  TabScreenProps<'ProjectsTab'>
>;
