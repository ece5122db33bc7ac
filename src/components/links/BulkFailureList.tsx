import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../localization/getErrorMessage';
import type { BulkOutcome } from '../../store/linkBulkThunks';
import { spacingScale } from '../../styles/spacingScale';
import { getLinkKey } from '../../utils/links/getLinkKey';
import { getLinkTitle } from '../../utils/links/getLinkTitle';
import { AppText } from '../ui/AppText';
import { Separator } from '../ui/Separator';
import { ShortUrlText } from './ShortUrlText';

interface BulkFailureListProps {
  failures: BulkOutcome['failures'];
}

export function BulkFailureList({ failures }: BulkFailureListProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <FlatList
      testID="bulk-failure-list"
      data={failures}
      keyExtractor={({ link }) => getLinkKey(link)}
      ItemSeparatorComponent={Separator}
      alwaysBounceVertical={false}
      renderItem={({ item: { link, error } }) => (
        <View accessible style={styles.row}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {getLinkTitle(link)}
          </AppText>
          <ShortUrlText link={link} isAccessible={false} />
          <AppText variant="caption" color="danger">
            {error.kind === 'invalidTags'
              ? t(`linkForm.errors.tags.${error.code}`)
              : getErrorMessage(t, error)}
          </AppText>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacingScale.sm },
  title: { textAlign: 'left' },
});
