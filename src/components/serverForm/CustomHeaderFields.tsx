import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '../../styles/spacingScale';
import type { ServerCredentials } from '../../types/servers';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CustomHeaderRow } from './CustomHeaderRow';
import type { ServerFormControl } from './useServerForm';

interface CustomHeaderFieldsProps {
  control: ServerFormControl;
  reusableCredentials: ServerCredentials | null;
  focusValueField: (index: number) => void;
}

export function CustomHeaderFields({
  control,
  reusableCredentials,
  focusValueField,
}: CustomHeaderFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'headers' });

  return (
    <>
      <View style={styles.introduction}>
        <AppText role="heading" variant="bodyStrong">
          {t('servers.headers.title')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('servers.headers.explanation')}
        </AppText>
      </View>
      {fields.map(({ id }, index) => (
        <CustomHeaderRow
          key={id}
          control={control}
          index={index}
          reusableCredentials={reusableCredentials}
          onNext={() => focusValueField(index)}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        label={t('servers.headers.add')}
        icon="add"
        variant="secondary"
        size="compact"
        onPress={() => append({ name: '', value: '' })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacingScale.xs },
});
