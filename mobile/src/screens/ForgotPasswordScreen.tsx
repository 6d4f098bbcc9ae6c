import type { ReactElement } from 'react';

import { ForgotPasswordPage } from '../components/pages/signIn/ForgotPasswordPage';
import type { ScreenProps } from '../navigation/types';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>): ReactElement {
  return <ForgotPasswordPage email={route.params.email} />;
}
