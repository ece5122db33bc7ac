import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { BROWSERS, listDevices } from '../../utils/redirectRules/redirectConditions';
import type { RedirectConditionType } from '../../utils/servers/serverFeatures';
import { TextField } from '../ui/TextField';
import { ConditionChoiceField } from './ConditionChoiceField';
import { ConditionDateField } from './ConditionDateField';

const INPUT_PROPS = {
  'query-param': { autoCapitalize: 'none' },
  language: { autoCapitalize: 'none' },
  'geolocation-country-code': { autoCapitalize: 'characters' },
  'geolocation-city-name': { autoCapitalize: 'words' },
  'ip-address': { autoCapitalize: 'none', keyboardType: 'numbers-and-punctuation' },
} satisfies Record<string, TextInputProps>;

interface ConditionValueFieldProps {
  type: RedirectConditionType;
  serverVersion: string;
  value: string | null;
  error?: string;
  onChange: (value: string) => void;
}

export function ConditionValueField({
  type,
  serverVersion,
  ...field
}: ConditionValueFieldProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const label = t(`redirectRules.types.${type}`);

  switch (type) {
    case 'any-value-query-param':
    case 'valueless-query-param':
      return null;
    case 'device': {
      const options = listDevices(serverVersion).map(value => ({
        value,
        label: t(`redirectRules.devices.${value}`),
      }));
      return <ConditionChoiceField label={label} options={options} {...field} />;
    }
    case 'browser': {
      const options = BROWSERS.map(value => ({ value, label: t(`redirectRules.browsers.${value}`) }));
      return <ConditionChoiceField label={label} options={options} {...field} />;
    }
    case 'before-date':
    case 'after-date':
      return <ConditionDateField label={label} {...field} />;
    default:
      return (
        <TextField
          {...INPUT_PROPS[type]}
          label={t(`redirectRules.fields.${type}.label`)}
          hint={t(`redirectRules.fields.${type}.hint`)}
          value={field.value ?? ''}
          error={field.error}
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={field.onChange}
        />
      );
  }
}
