import { useTranslation } from 'react-i18next';

import { ActionRow, Sheet, Text } from '..';
import { useErrorSnackbar } from '../../hooks/feedback';
import { useFormat } from '../../hooks/format';
import { useIssueCode } from '../../hooks/people';
import { CodeText, ShareButtons } from '../organisation/ShareableCode';

const CODE_KINDS = {
  transfer: { operation: 'issueTransferCode', icon: 'swap-horizontal-outline' },
  reset: { operation: 'issueResetCode', icon: 'key-outline' },
};

function CodeSheet({ kind, name, oneTimeCode: { code, expiresAt }, onClose }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const expiry = formatDateTime(Date.parse(expiresAt));
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t(`people:code.title.${kind}`)}
      footer={
        <ShareButtons
          copyLabel={t('people:code.copy')}
          copyText={code}
          shareText={t(`people:code.shareText.${kind}`, { code, expiry })}
        />
      }
    >
      <Text variant="paragraph" tone="secondary">
        {t(`people:code.instructions.${kind}`, { name })}
      </Text>
      <CodeText code={code} />
      <Text variant="detail" tone="secondary" align="center">
        {t('people:code.validity', { expiry })}
      </Text>
    </Sheet>
  );
}

/** Issues a one-time code of `kind` (`transfer` or `reset`) and shows it once. */
export function IssueCodeRow({ kind, person }) {
  const { t } = useTranslation();
  const { operation, icon } = CODE_KINDS[kind];
  const { mutate, reset, data, isPending } = useIssueCode(operation, {
    onError: useErrorSnackbar(),
  });
  return (
    <>
      <ActionRow
        icon={icon}
        title={t(`people:code.issue.${kind}`)}
        isLoading={isPending}
        onPress={() => mutate(person.id)}
      />
      {data && <CodeSheet kind={kind} name={person.fullName} oneTimeCode={data} onClose={reset} />}
    </>
  );
}
