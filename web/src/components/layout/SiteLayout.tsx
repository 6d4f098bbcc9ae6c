import { Box, Center, Container } from '@mantine/core';
import type { ReactElement } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';

import { useGetSessionQuery } from '../../services/api/accountApi';
import { useGetCompanyDataQuery } from '../../services/api/companyApi';
import { SessionContext } from '../../services/SessionContext';
import { useAppSelector } from '../../services/store';
import { BrandMark } from '../common/BrandMark';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { SiteHeader } from './SiteHeader';

/** The frame of every page that needs a session. */
export function SiteLayout(): ReactElement {
  const { pathname, search } = useLocation();
  const isSignedOut = useAppSelector((state) => state.session.isSignedOut);
  const sessionQuery = useGetSessionQuery(undefined, { skip: isSignedOut });
  const companyQuery = useGetCompanyDataQuery(undefined, {
    skip: isSignedOut || !sessionQuery.data,
  });

  if (isSignedOut) return <Navigate to="/sign-in" replace state={pathname + search} />;
  if (!sessionQuery.data || !companyQuery.data) {
    return (
      <Container component="main" size="sm" py={96}>
        <Center mb={24}>
          <BrandMark sizePx={64} />
        </Center>
        <QueryPlaceholder
          query={sessionQuery.data ? companyQuery : sessionQuery}
          subject="your account"
        />
      </Container>
    );
  }
  return (
    <SessionContext value={{ ...companyQuery.data, member: sessionQuery.data.member }}>
      <SiteHeader />
      <Box component="main" maw={1440} mx="auto" px={{ base: 'md', sm: 'xl' }} py={24}>
        <Outlet />
      </Box>
    </SessionContext>
  );
}
