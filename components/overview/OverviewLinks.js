import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '..';

const LINKS = [
  { name: 'invite', icon: 'person-add-outline', href: '/admin/invite' },
  { name: 'audit', icon: 'receipt-outline', href: '/audit' },
  { name: 'organisation', icon: 'options-outline', href: '/admin/organisation' },
  { name: 'account', icon: 'person-circle-outline', href: '/account' },
];

function LinkRow({ name, icon, href, tone = 'neutral' }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`overview:link.${name}`)}
      onPress={() => router.push(href)}
    />
  );
}

export function TimesheetsLink() {
  return (
    <ListGroup>
      <LinkRow
        name="timesheets"
        icon="document-text-outline"
        tone="accent"
        href="/admin/timesheets"
      />
    </ListGroup>
  );
}

export function OverviewLinks() {
  return (
    <ListGroup>
      {LINKS.map((link) => (
        <LinkRow key={link.name} {...link} />
      ))}
    </ListGroup>
  );
}
