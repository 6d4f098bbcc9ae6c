import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type WorkspaceMode = 'plan' | 'elevations' | 'topo' | 'walls';

export type TabParamList = {
  /** On a wide screen, `projectId` is the project shown beside the list. */
  Projects: { projectId?: string } | undefined;
  Library: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Sync: undefined;
  Conflicts: { projectId: string };
  RecentlyDeleted: undefined;
  /** Without `projectId`, the form creates a project. */
  ProjectForm: { projectId?: string };
  ProjectDetail: { projectId: string };
  SiteConditions: { projectId: string };
  PhotosAndCracks: { projectId: string };
  Report: { projectId: string };
  /** `focusId` is a plan item or photo pin to select. */
  Survey: { projectId: string; surveyId: string; mode?: WorkspaceMode; focusId?: string };
  SurveyDetails: { projectId: string; surveyId: string };
  Scan: { projectId: string; surveyId: string };
  Underlay: { projectId: string; surveyId: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
