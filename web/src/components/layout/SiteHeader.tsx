import { Box, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link, NavLink, useLocation } from 'react-router';

import { useSession } from '../../services/SessionContext';
import { BrandMark } from '../common/BrandMark';
import { AccountMenu } from './AccountMenu';
import classes from './SiteHeader.module.css';

export function SiteHeader(): ReactElement {
  const { member } = useSession();
  const { pathname } = useLocation();
  const isInProjects = pathname === '/' || pathname.startsWith('/projects');

  return (
    <Box component="header" bg="brand" c="white" className={classes.header}>
      <Group h={60} maw={1440} mx="auto" px={{ base: 'sm', sm: 28 }} gap="sm" wrap="nowrap">
        <Group gap={4} wrap="nowrap" mr={{ sm: 'lg' }}>
          <BrandMark sizePx={40} />
          <Text fz="lg" fw={700} visibleFrom="xs">
            Levelmark
          </Text>
        </Group>
        <Group component="nav" aria-label="Main" gap={4} flex={1} wrap="nowrap">
          <Link to="/" className={classes.link} aria-current={isInProjects ? 'page' : undefined}>
            Projects
          </Link>
          {member.role === 'admin' && (
            <NavLink to="/admin" className={classes.link}>
              Company
            </NavLink>
          )}
        </Group>
        <AccountMenu />
      </Group>
    </Box>
  );
}
