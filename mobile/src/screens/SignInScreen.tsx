import type { ReactElement } from 'react';

import { SignInPage } from '../components/pages/signIn/SignInPage';

export function SignInScreen(): ReactElement {
  return <SignInPage />;
}
