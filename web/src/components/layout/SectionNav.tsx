import { type ReactElement, useEffect, useRef } from 'react';
import { NavLink, useLocation } from 'react-router';

import { Icon } from '../common/Icon';
import classes from './SectionNav.module.css';

export interface Section {
  path: string;
  label: string;
  icon: string;
}

interface SectionNavProps {
  label: string;
  sections: readonly Section[];
  /** Stacks the links on wide screens. On narrow ones they always scroll in a row. */
  isVertical?: boolean;
}

/** Links to the child routes of a page. They keep the query string. */
export function SectionNav({ label, sections, isVertical }: SectionNavProps): ReactElement {
  const { pathname, search } = useLocation();
  const navRef = useRef<HTMLElement>(null);
  useEffect(() => {
    const currentLink = navRef.current?.querySelector('[aria-current]');
    currentLink?.scrollIntoView({ block: 'nearest', inline: 'center' });
  }, [pathname]);

  return (
    <nav ref={navRef} aria-label={label} className={classes.nav} data-vertical={isVertical}>
      {sections.map((section) => (
        <NavLink
          key={section.path}
          to={{ pathname: section.path, search }}
          className={classes.link}
        >
          <Icon path={section.icon} />
          {section.label}
        </NavLink>
      ))}
    </nav>
  );
}
