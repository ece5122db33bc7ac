import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MissingLinksSection } from '../components/missingLinks/MissingLinksSection';
import { ConnectionNotice } from '../components/servers/ConnectionNotice';
import { RequestErrorState } from '../components/servers/RequestErrorState';
import { ServerPill } from '../components/servers/ServerPill';
import { DistributionSection } from '../components/stats/DistributionSection';
import { DistributionSkeleton } from '../components/stats/DistributionSkeleton';
import { TopLinksSection } from '../components/stats/TopLinksSection';
import { TotalsSection } from '../components/stats/TotalsSection';
import { VisitBreakdownSection } from '../components/stats/VisitBreakdownSection';
import { VisitChartSection } from '../components/stats/VisitChartSection';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScreenState } from '../components/ui/ScreenState';
import { useAppSelector } from '../hooks/useAppStore';
import { useFocusedRequest } from '../hooks/useFocusedRequest';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useVisitStatistics } from '../hooks/useVisitStatistics';
import { selectServerTotals, selectTopLinks } from '../store/statsSlice';
import { loadServerTotals, loadTopLinks } from '../store/statsThunks';

export function StatsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const totals = useAppSelector(selectServerTotals);
  const topLinks = useAppSelector(selectTopLinks);
  const totalsRequest = useFocusedRequest(loadServerTotals);
  const topLinksRequest = useFocusedRequest(loadTopLinks);
  const statistics = useVisitStatistics(null);
  const refreshControl = useRefreshControl(
    totalsRequest.isLoading || topLinksRequest.isLoading || statistics.chart.isLoading,
  );

  const hasData = Boolean(totals ?? topLinks ?? statistics.chart.series);
  const screenError = !hasData && topLinksRequest.error && statistics.chart.error && totalsRequest.error;
  const isDistributionLoading = !(totals && topLinks) && !totalsRequest.error && !topLinksRequest.error;
  const isEmpty = totals?.value.total === 0 && !topLinks?.value.length;

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t('stats.title')} trailing={<ServerPill />} />
      {screenError ? (
        <RequestErrorState error={screenError} />
      ) : (
        <>
          <ConnectionNotice error={isEmpty ? totalsRequest.error : null} />
          <ScrollView
            testID="stats-scroll-view"
            contentContainerStyle={styles.content}
            refreshControl={refreshControl}
          >
            {isEmpty ? (
              <ScreenState
                kind="empty"
                icon="stats-chart-outline"
                title={t('stats.empty.title')}
                message={t('stats.empty.message')}
              />
            ) : (
              <>
                <TotalsSection totals={totals} error={totalsRequest.error} onRetry={totalsRequest.reload} />
                <VisitChartSection statistics={statistics} />
                {totals && topLinks && (
                  <DistributionSection topLinks={topLinks.value} serverTotal={totals.value.total} />
                )}
                {isDistributionLoading && <DistributionSkeleton />}
                <TopLinksSection
                  topLinks={topLinks}
                  error={topLinksRequest.error}
                  onRetry={topLinksRequest.reload}
                />
                <VisitBreakdownSection statistics={statistics} />
              </>
            )}
            <MissingLinksSection />
          </ScrollView>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
