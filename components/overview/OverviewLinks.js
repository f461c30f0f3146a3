import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '..';

const PRESENCE_LINK = { name: 'presence', icon: 'people-outline', href: '/admin/presence' };
const TIMESHEETS_LINK = {
  name: 'timesheets',
  icon: 'document-text-outline',
  href: '/admin/timesheets',
};
const SECONDARY_LINKS = [
  { name: 'invite', icon: 'person-add-outline', href: '/admin/invite' },
  { name: 'audit', icon: 'receipt-outline', href: '/audit' },
  { name: 'organisation', icon: 'options-outline', href: '/admin/organisation' },
  { name: 'account', icon: 'person-circle-outline', href: '/account' },
];

function LinkGroup({ links, tone }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ListGroup>
      {links.map(({ name, icon, href }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`overview:link.${name}`)}
          onPress={() => router.push(href)}
        />
      ))}
    </ListGroup>
  );
}

export function TimesheetsLink() {
  return <LinkGroup links={[TIMESHEETS_LINK]} tone="accent" />;
}

/** Keeps the roll call and the timesheets within reach when the overview cannot be loaded. */
export function FallbackLinks() {
  return <LinkGroup links={[PRESENCE_LINK, TIMESHEETS_LINK]} tone="accent" />;
}

export function OverviewLinks() {
  return <LinkGroup links={SECONDARY_LINKS} tone="neutral" />;
}
