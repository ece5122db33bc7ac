import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseBaseUrl } from '../../utils/servers/parseBaseUrl';
import { getUrlHost } from '../../utils/urls/urlDisplay';
import { TextField } from '../ui/TextField';
import type { ServerFormControl } from './useServerForm';

interface ServerNameFieldProps {
  control: ServerFormControl;
  onSubmit: () => void;
}

export function ServerNameField({ control, onSubmit }: ServerNameFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const url = parseBaseUrl(useWatch({ control, name: 'baseUrl' }));
  const {
    field: { ref, value, onChange },
  } = useController({ control, name: 'name' });

  return (
    <TextField
      ref={ref}
      label={t('servers.form.name')}
      placeholder={url.ok ? getUrlHost(url.value.baseUrl) : t('servers.form.namePlaceholder')}
      value={value}
      isOptional
      autoCorrect={false}
      returnKeyType="go"
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
