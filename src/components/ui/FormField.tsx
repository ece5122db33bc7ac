import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '../../styles/spacingScale';
import { AppText } from './AppText';
import { InlineError } from './InlineError';

export interface FormFieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
  children: React.ReactNode;
}

export function FormField({
  label,
  isOptional = false,
  hint,
  error,
  children,
}: FormFieldProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <View accessible style={styles.labelRow}>
        <AppText variant="captionStrong">{label}</AppText>
        {isOptional && (
          <AppText variant="caption" color="textMuted">
            {t('common.optional')}
          </AppText>
        )}
      </View>
      {children}
      {error ? <InlineError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacingScale.xs },
});
