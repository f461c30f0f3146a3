import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListSkeleton, PagedList, Screen, SegmentedControl } from '../../components';
import { CorrectionCard } from '../../components/corrections/CorrectionCard';
import { ReviewCard } from '../../components/review/ReviewCard';
import { useCorrections } from '../../hooks/corrections';
import { useFormat } from '../../hooks/format';
import { useOverview } from '../../hooks/overview';
import { useReviews } from '../../hooks/reviews';

function CardList({ section, ...props }) {
  const { t } = useTranslation();
  return (
    <PagedList
      isGrouped={false}
      initialNumToRender={5}
      skeleton={<ListSkeleton cardCount={3} rowCount={0} />}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t(`flagged:emptyTitle.${section}`)}
          message={t(`flagged:emptyMessage.${section}`)}
        />
      }
      {...props}
    />
  );
}

function ReviewList() {
  return (
    <CardList
      section="records"
      query={useReviews()}
      keyExtractor={(review) => review.record.id}
      renderItem={(review) => <ReviewCard review={review} />}
    />
  );
}

function RequestList() {
  return (
    <CardList
      section="corrections"
      query={useCorrections({ status: 'open' })}
      renderItem={(correction) => <CorrectionCard correction={correction} hasPerson />}
    />
  );
}

export function FlaggedScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatNumber, joinDetails } = useFormat();
  const section = useLocalSearchParams().section === 'corrections' ? 'corrections' : 'records';
  const overview = useOverview().data;
  const counts = { records: overview?.reviewCount, corrections: overview?.correctionCount };

  return (
    <Screen
      title={t('common:tab.flagged')}
      isScrollable={false}
      toolbar={
        <SegmentedControl
          options={Object.entries(counts).map(([value, count]) => ({
            value,
            label: joinDetails(t(`flagged:section.${value}`), count > 0 && formatNumber(count)),
          }))}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      }
    >
      {section === 'records' ? <ReviewList /> : <RequestList />}
    </Screen>
  );
}
