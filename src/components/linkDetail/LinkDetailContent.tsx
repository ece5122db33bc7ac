import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { RequestState } from '../../hooks/useRequest';
import { useVisitStatistics } from '../../hooks/useVisitStatistics';
import { isShortCodeAddressable } from '../../services/shlink/requestUrl';
import type { ShortLink } from '../../types/links';
import { createQrSymbol } from '../../utils/urls/createQrSymbol';
import { ConnectionNotice } from '../servers/ConnectionNotice';
import { VisitBreakdownSection } from '../stats/VisitBreakdownSection';
import { VisitChartSection } from '../stats/VisitChartSection';
import { VisitTotalsSummary } from '../stats/VisitTotalsSummary';
import { Button } from '../ui/Button';
import { NoticeBar } from '../ui/NoticeBar';
import { Section } from '../ui/Section';
import { DestinationSection } from './DestinationSection';
import { LinkFieldRows } from './LinkFieldRows';
import { LinkOverview } from './LinkOverview';
import { QrCaptureView } from './QrCaptureView';
import { ReactivationSection } from './ReactivationSection';
import { useLinkSharing } from './useLinkSharing';

interface LinkDetailContentProps {
  link: ShortLink;
  request: RequestState<ShortLink>;
  isWritable: boolean;
  isDeleting: boolean;
  onDelete: () => void;
}

export function LinkDetailContent({
  link,
  request,
  isWritable,
  isDeleting,
  onDelete,
}: LinkDetailContentProps): React.JSX.Element {
  const { t } = useTranslation();
  const bottomInset = useSafeAreaInsets().bottom;
  const statistics = useVisitStatistics(link);
  const refreshControl = useRefreshControl(request.isLoading || statistics.chart.isLoading);
  const symbol = useMemo(() => createQrSymbol(link.shortUrl), [link.shortUrl]);
  const imageRef = useRef<View>(null);
  const sharing = useLinkSharing(link.shortUrl, imageRef);
  const isAddressable = isShortCodeAddressable(link.shortCode);
  const isListDataOnly = request.error?.kind === 'linkNotAddressable';

  return (
    <View style={styles.container}>
      {symbol && <QrCaptureView ref={imageRef} symbol={symbol} />}
      <ConnectionNotice error={isListDataOnly ? null : request.error} />
      <ScrollView
        testID="link-detail"
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      >
        {isListDataOnly && (
          <NoticeBar
            tone="accent"
            icon="information-circle-outline"
            message={t(isAddressable ? 'linkDetail.listDataOnly' : 'errors.linkNotAddressable')}
          />
        )}
        <LinkOverview link={link} symbol={symbol} sharing={sharing} />
        <ReactivationSection link={link} isDisabled={!isWritable || isDeleting} />
        <Section>
          <VisitTotalsSummary
            totals={{ total: link.totalVisits, human: link.humanVisits, bot: link.botVisits }}
          />
        </Section>
        {isAddressable && <VisitChartSection statistics={statistics} />}
        <DestinationSection link={link}>
          <LinkFieldRows link={link} />
        </DestinationSection>
        {isAddressable && <VisitBreakdownSection statistics={statistics} />}
        <Section>
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('linkDetail.deleteLink')}
            isBusy={isDeleting}
            isDisabled={!isWritable}
            onPress={onDelete}
          />
        </Section>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
