import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '..';

const LINK_GROUPS = [
  [
    { name: 'timesheets', icon: 'document-text-outline', href: '/admin/timesheets' },
    { name: 'audit', icon: 'receipt-outline', href: '/audit' },
  ],
  [
    { name: 'invite', icon: 'share-social-outline', href: '/admin/invite' },
    { name: 'organisation', icon: 'options-outline', href: '/admin/organisation' },
    { name: 'account', icon: 'person-circle-outline', href: '/account' },
  ],
];

export function OverviewLinks() {
  const { t } = useTranslation();
  const router = useRouter();
  return LINK_GROUPS.map((links) => (
    <ListGroup key={links[0].name}>
      {links.map(({ name, icon, href }) => (
        <ListRow
          key={name}
          icon={icon}
          tone="neutral"
          title={t(`overview:link.${name}`)}
          onPress={() => router.push(href)}
        />
      ))}
    </ListGroup>
  ));
}
