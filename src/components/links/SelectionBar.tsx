import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useBulkActions } from '../../hooks/useBulkActions';
import type { LinkSelection } from '../../hooks/useLinkSelection';
import { selectIsOffline } from '../../store/serversSlice';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { Button } from '../ui/Button';
import { ButtonRow, buttonRowStyles } from '../ui/ButtonRow';
import { Separator } from '../ui/Separator';
import { BulkActionSheet } from './BulkActionSheet';

interface SelectionBarProps {
  selection: LinkSelection;
}

export function SelectionBar({ selection }: SelectionBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const { state, enterTags, addTags, deleteLinks, dismiss } = useBulkActions(selection);
  const selectedCount = selection.selectedLinks.length;
  const isDisabled = useAppSelector(selectIsOffline) || selectedCount === 0;

  return (
    <View>
      <Separator />
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            variant="secondary"
            size="compact"
            icon="pricetag-outline"
            label={t('links.selection.addTag')}
            isDisabled={isDisabled}
            onPress={enterTags}
            style={buttonRowStyles.halfButton}
          />
          <Button
            variant="danger"
            size="compact"
            icon="trash-outline"
            label={t('common.delete')}
            isDisabled={isDisabled}
            onPress={deleteLinks}
            style={buttonRowStyles.halfButton}
          />
        </ButtonRow>
      </View>
      {state && (
        <BulkActionSheet
          state={state}
          selectedCount={selectedCount}
          onAddTags={addTags}
          onDismiss={dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    paddingHorizontal: metrics.screenMargin,
    paddingVertical: spacingScale.sm,
  },
});
