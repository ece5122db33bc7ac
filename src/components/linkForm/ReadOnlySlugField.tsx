import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { metrics } from '../../styles/metrics';
import type { ShortLink } from '../../types/links';
import { splitShortUrl } from '../../utils/urls/urlDisplay';
import { Icon } from '../ui/Icon';
import { TextField } from '../ui/TextField';
import { SlugPrefix } from './SlugPrefix';

interface ReadOnlySlugFieldProps {
  link: ShortLink;
}

export function ReadOnlySlugField({ link }: ReadOnlySlugFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { hostPart, shortCode } = splitShortUrl(link);

  return (
    <TextField
      label={t('linkForm.slug.readOnlyLabel')}
      hint={t('linkForm.slug.readOnlyHint')}
      prefix={<SlugPrefix text={hostPart} />}
      trailing={
        <View style={styles.icon}>
          <Icon name="lock-closed" size={16} color="textMuted" />
        </View>
      }
      value={shortCode}
      editable={false}
    />
  );
}

const styles = StyleSheet.create({
  icon: { width: metrics.touchTarget, alignItems: 'center' },
});
