import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '../../styles/spacingScale';
import { IconButton } from '../ui/IconButton';
import { InlineError } from '../ui/InlineError';

interface ClearableRowProps {
  label: string;
  hasValue: boolean;
  error?: string;
  onClear: () => void;
  /** A `GroupRow`. The clear button is its sibling, because a screen reader cannot reach a nested button. */
  children: React.ReactNode;
}

export function ClearableRow({
  label,
  hasValue,
  error,
  onClear,
  children,
}: ClearableRowProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.content}>{children}</View>
        {hasValue && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            label={t('common.clearField', { label })}
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </View>
      {error ? (
        <View style={styles.error}>
          <InlineError message={error} />
        </View>
      ) : null}
    </View>
  );
}

const ROW_PADDING = 14;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  clearButton: { marginLeft: -ROW_PADDING },
  error: { paddingHorizontal: ROW_PADDING, paddingBottom: spacingScale.md },
});
