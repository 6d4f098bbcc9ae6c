import { SET_PASSWORD_PATH } from '@levelmark/core';
import { Navigate, type RouteObject } from 'react-router';
import { AdminLayout } from './components/layout/AdminLayout';
import { SiteLayout } from './components/layout/SiteLayout';
import { ChangePasswordPage } from './pages/account/ChangePasswordPage';
import { ForgotPasswordPage } from './pages/account/ForgotPasswordPage';
import { SetPasswordPage } from './pages/account/SetPasswordPage';
import { SignInPage } from './pages/account/SignInPage';
import { BrandingPage } from './pages/branding/BrandingPage';
import { CrashPage } from './pages/CrashPage';
import { DrawingDefaultsPage } from './pages/drawingDefaults/DrawingDefaultsPage';
import { EquipmentPage } from './pages/equipment/EquipmentPage';
import { ExportPage } from './pages/export/ExportPage';
import { MembersPage } from './pages/members/MembersPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { CracksTab } from './pages/project/cracks/CracksTab';
import { OverviewTab } from './pages/project/overview/OverviewTab';
import { PhotosTab } from './pages/project/photos/PhotosTab';
import { PlanTab } from './pages/project/plan/PlanTab';
import { ProjectPage } from './pages/project/ProjectPage';
import { ReadingsTab } from './pages/project/readings/ReadingsTab';
import { ReportsTab } from './pages/project/reports/ReportsTab';
import { SurveyOutlet } from './pages/project/SurveyOutlet';
import { TopoTab } from './pages/project/topo/TopoTab';
import { WallsTab } from './pages/project/walls/WallsTab';
import { ProjectsPage } from './pages/projects/ProjectsPage';
import { SymbolsPage } from './pages/symbols/SymbolsPage';

const SURVEY_ROUTES: RouteObject[] = [
  { path: 'plan', element: <PlanTab /> },
  { path: 'readings', element: <ReadingsTab /> },
  { path: 'topo', element: <TopoTab /> },
  { path: 'walls', element: <WallsTab /> },
  { path: 'cracks', element: <CracksTab /> },
  { path: 'photos', element: <PhotosTab /> },
];

const PROJECT_ROUTES: RouteObject[] = [
  { index: true, element: <Navigate to="overview" replace /> },
  { path: 'overview', element: <OverviewTab /> },
  { element: <SurveyOutlet />, children: SURVEY_ROUTES },
  { path: 'reports', element: <ReportsTab /> },
];

const ADMIN_ROUTES: RouteObject[] = [
  { index: true, element: <Navigate to="members" replace /> },
  { path: 'members', element: <MembersPage /> },
  { path: 'branding', element: <BrandingPage /> },
  { path: 'drawing-defaults', element: <DrawingDefaultsPage /> },
  { path: 'symbols', element: <SymbolsPage /> },
  { path: 'equipment', element: <EquipmentPage /> },
  { path: 'export', element: <ExportPage /> },
];

const MEMBER_ROUTES: RouteObject[] = [
  { index: true, element: <ProjectsPage /> },
  { path: 'projects/:projectId', element: <ProjectPage />, children: PROJECT_ROUTES },
  { path: 'admin', element: <AdminLayout />, children: ADMIN_ROUTES },
  { path: 'account', element: <ChangePasswordPage /> },
  { path: '*', element: <NotFoundPage /> },
];

export const ROUTES: RouteObject[] = [
  {
    errorElement: <CrashPage />,
    children: [
      { path: '/sign-in', element: <SignInPage /> },
      { path: '/forgot-password', element: <ForgotPasswordPage /> },
      { path: SET_PASSWORD_PATH, element: <SetPasswordPage /> },
      { path: '/', element: <SiteLayout />, children: MEMBER_ROUTES },
    ],
  },
];
