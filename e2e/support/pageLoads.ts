import { SAMPLE_PATH } from './site';

/** Every request that a page of the web site waits for, and a heading or text that follows it. */
export const PAGE_LOADS = [
  {
    name: 'session',
    path: '/',
    requestUrl: '**/auth/session',
    subject: 'your account',
    loadedText: 'Sample Residence',
  },
  {
    name: 'company',
    path: '/admin/equipment',
    requestUrl: '**/company',
    subject: 'your account',
    loadedText: 'Add equipment',
  },
  {
    name: 'projects',
    path: '/',
    requestUrl: '**/company/projects?*',
    subject: 'the projects',
    loadedText: 'Sample Residence',
  },
  {
    name: 'project-content',
    path: `${SAMPLE_PATH}/plan`,
    requestUrl: '**/sync',
    subject: 'this project',
    loadedText: 'Find on the plan',
  },
  {
    name: 'project-index',
    path: `${SAMPLE_PATH}/reports`,
    requestUrl: '**/company/projects/*',
    subject: 'this project',
    loadedText: 'New report',
  },
  {
    name: 'members',
    path: '/admin/members',
    requestUrl: '**/company/members',
    subject: 'the members',
    loadedText: 'field@example.com',
  },
  {
    name: 'password-link',
    path: '/set-password#unknown',
    requestUrl: '**/auth/password-link',
    subject: 'this link',
    loadedText: 'This link no longer works',
  },
];
